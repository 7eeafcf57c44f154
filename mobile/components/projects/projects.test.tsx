import { addDays, koreanDay } from '@pestwork/core';
import { screen } from '@testing-library/react-native';
import { createInMemoryBackend } from '@/services/api/in-memory';
import { signIn } from '@/store/session';
import { openJob } from '@/testing/open-job';
import {
  completeOneOffline,
  createProject,
  PASSWORD,
  press,
  renderApp,
  signUp,
  type,
} from '@/testing/render-app';
import { TestPhone } from '@/testing/test-phone';
import { byPhase } from './project-phases';

let backend, kim;
beforeEach(async () => {
  backend = createInMemoryBackend();
  kim = await signUp(backend, 'Kim');
});

const inDays = (days) => addDays(koreanDay(Date.now()), days);
const shownNames = () => screen.queryAllByText(/^(Rice|Soybean) /).map((text) => text.props.children);

it.each([
  ['ends today', -2, 0, 0, 0, 0, 'current'],
  ['is a day over with work left', -3, -1, 5, 1, 80, 'overdue'],
  ['is a month over with work left', -31, -30, 6, 5, 16.7, 'overdue'],
  ['ended empty', -2, -1, 0, 0, 0, 'finished'],
  ['is done early', -1, 3, 5, 0, 100, 'finished'],
  ['is wholly excluded', -1, 3, 5, 0, 0, 'finished'],
  ['starts tomorrow', 1, 3, 5, 5, 0, 'upcoming'],
  ['was begun early', 1, 3, 5, 4, 10, 'current'],
])('a project that %s', (_, start, end, parcelCount, unfinishedCount, percentCompleted, phase) => {
  const project = {
    startDate: inDays(start),
    endDate: inDays(end),
    parcelCount,
    unfinishedCount,
    percentCompleted,
  };
  expect(byPhase([project], inDays(0))).toEqual([{ phase, projects: [project] }]);
});

it('lists current projects first, and filters by type and text', async () => {
  await createProject(kim, { name: 'Rice now' });
  await createProject(kim, {
    name: 'Soybean soon',
    type: 'individual',
    startDate: inDays(3),
    endDate: inDays(4),
  });
  await createProject(kim, { name: 'Rice later', crop: '벼', startDate: inDays(9), endDate: inDays(9) });
  await createProject(kim, { name: 'Rice past', startDate: inDays(-30), endDate: inDays(-29) });
  await renderApp(kim.phone);
  expect(shownNames()).toEqual(['Rice now', 'Soybean soon', 'Rice later', 'Rice past']);

  await press('Individual', 'radio');
  expect(shownNames()).toEqual(['Soybean soon']);
  type('Search by name or crop', '벼');
  await press('Show all projects');
  type('Search by name or crop', ' RICE 벼');
  expect(shownNames()).toEqual(['Rice later']);
});

it('a card counts what is to decide, and does not read 0% when all is excluded', async () => {
  const job = await openJob(1);
  await job.mark(job.lee, job.parcels[0], 'excluded', { reason: 'beehives' });
  await expect(job.mark(job.park, job.parcels[0], 'completed')).rejects.toThrow();
  await renderApp(job.kim.phone);
  const card = screen.getByRole('button', { name: 'Rice field spray' });
  expect(card).toHaveTextContent(/All excluded.*1 to decide/);
  expect(card).not.toHaveTextContent(/0%/);
});

it('tells a member of a deleted project until they dismiss it', async () => {
  const job = await openJob(1);
  await job.kim.api.deleteProject({ projectId: job.projectId });
  await renderApp(job.park.phone);
  const news = /^The owner deleted “Rice field spray”/;
  expect(screen.getByText(news)).toBeOnTheScreen();
  await press('Got it');
  expect(screen.queryByText(news)).toBeNull();
  expect((await job.park.api.listProjects({})).deletedProjects).toEqual([]);
});

it('opens offline, and says when a figure includes unsent changes', async () => {
  const project = await createProject(kim);
  await completeOneOffline(backend, kim, project.id);
  await renderApp(kim.phone);
  expect(await screen.findByLabelText('50% completed')).toBeOnTheScreen();
  expect(screen.getByText('Includes changes not sent yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync status, 1 change not applied' })).toBeOnTheScreen();
});

it('offers a retry, not an empty list, when the first load fails', async () => {
  await createProject(kim, { name: 'Rice now' });
  backend.faults.fail('server_fault', { only: 'listProjects', times: Infinity });
  const newPhone = new TestPhone({ connect: backend.connect });
  await newPhone.launch();
  await newPhone.dispatch(signIn({ email: kim.user.email, password: PASSWORD }));
  await renderApp(newPhone);
  expect(screen.queryByText(/No projects yet/)).toBeNull();

  backend.faults.clear();
  await press('Retry');
  expect(shownNames()).toEqual(['Rice now']);
});

describe('an invitation', () => {
  let lee, invitation;
  beforeEach(async () => {
    lee = await signUp(backend, 'Lee');
    const project = await createProject(kim);
    ({ invitation } = await kim.api.invite({ projectId: project.id, body: { email: lee.user.email } }));
    await renderApp(lee.phone);
  });

  it('is accepted with its code', async () => {
    await press('Accept');
    type('Join code', 'ABC');
    await press('Join');
    expect(screen.getByText('A code has 6 characters.')).toBeOnTheScreen();
    type('Join code', invitation.code.toLowerCase());
    await press('Join');
    expect(await screen.findByText('You joined Rice field spray')).toBeOnTheScreen();
    expect((await lee.api.listProjects({})).projects).toMatchObject([{ role: 'member' }]);
  });

  it('is declined after a question', async () => {
    await press('Decline');
    await press('Decline');
    expect(screen.queryByText('Invited by Kim')).toBeNull();
    expect(await lee.api.listProjects({})).toMatchObject({ projects: [], invitations: [] });
  });
});
