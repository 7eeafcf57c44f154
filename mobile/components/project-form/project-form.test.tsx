import { screen } from '@testing-library/react-native';
import { openJob } from '@/testing/open-job';
import { press, renderApp, type } from '@/testing/render-app';
import { proposeNextRound } from './next-round';

const namesOf = async ({ api }) => (await api.listProjects({})).projects.map(({ name }) => name);

it('asks for a name, then opens the new project with its first steps', async () => {
  const { park } = await openJob(0);
  await renderApp(park.phone, { name: 'ProjectForm' });
  await press('Create project');
  expect(screen.getByText('This is required.')).toBeOnTheScreen();

  type('Name', ' Soybean, east terrace ');
  await press('Create project');
  expect(await screen.findByRole('heading', { name: 'Soybean, east terrace' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Import parcels/ })).toBeOnTheScreen();
});

it('makes one project, with the name typed last, when the first answer is lost', async () => {
  const { backend, park } = await openJob(0);
  await renderApp(park.phone, { name: 'ProjectForm' });
  backend.faults.fail('lost_reply', { only: 'createProject' });
  type('Name', 'Soybaen');
  await press('Create project');
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soybaen');

  type('Name', 'Soybean');
  await press('Create project');
  expect(await namesOf(park)).toEqual(['Soybean', 'Rice field spray']);
});

it('saves an edit, and asks before one is thrown away', async () => {
  const job = await openJob(0, { crop: 'Rice' });
  await job.show(job.kim, 'ProjectForm');
  type('Name', 'July');
  type('Crop', '');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  expect((await job.kim.api.listProjects({})).projects).toMatchObject([{ name: 'July', crop: null }]);
  expect(await screen.findByRole('heading', { name: 'July' })).toBeOnTheScreen();
});

it('keeps what another phone saved while the form was open', async () => {
  const job = await openJob(0);
  await job.show(job.kim, 'ProjectForm');
  await job.kim.api.editProject({ projectId: job.projectId, body: { defaultPesticide: 'Tricyclazole' } });
  type('Crop', 'Rice');
  await press('Save');
  const { projects } = await job.kim.api.listProjects({});
  expect(projects).toMatchObject([{ crop: 'Rice', defaultPesticide: 'Tricyclazole' }]);
});

it('names what a deletion loses and for whom, and deletes only on confirmation', async () => {
  const job = await openJob(3);
  await job.show(job.kim);
  await press('Project actions');
  await press('Delete project');
  expect(screen.getByRole('heading', { name: 'Delete “Rice field spray”?' })).toBeOnTheScreen();
  expect(screen.getByText(/Its 3 parcels, its history and its reports/)).toBeOnTheScreen();
  expect(screen.getByText(/disappears for Park, Lee\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save the result list first' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export the history first' })).toBeOnTheScreen();
  expect(await namesOf(job.park)).toHaveLength(1);

  await press('Delete for everyone');
  expect(await namesOf(job.park)).toEqual([]);
  expect(await screen.findByText(/No projects yet/)).toBeOnTheScreen();
});

it('starts one next round from the unfinished parcels, however often it is tried', async () => {
  const job = await openJob(3);
  await job.assign(job.parcels, job.park);
  await job.mark(job.park, job.parcels[0], 'completed');
  await job.show(job.kim, 'NextRound');
  await press('Unfinished 2', 'radio');
  job.backend.faults.fail('lost_reply', { only: 'startNextRound' });
  await press('Create next round');
  await press('Create next round');

  const { projects } = await job.park.api.listProjects({});
  expect(projects.map(({ name, parcelCount }) => [name, parcelCount])).toEqual([
    ['Rice field spray (2)', 2],
    ['Rice field spray', 3],
  ]);
  expect(await screen.findByRole('heading', { name: 'Rice field spray (2)' })).toBeOnTheScreen();
});

it.each([
  ['keeps', { status: 'excluded', statusReason: 'beehives' }],
  ['can drop', { status: 'pending', statusReason: null }],
])('a next round %s exclusions, and keeps growers and cautions', async (choice, work) => {
  const details = { grower: '김영수', caution: '북쪽 벌통' };
  const job = await openJob([details]);
  await job.mark(job.park, job.parcels[0], 'excluded', { reason: 'beehives' });
  await job.show(job.kim, 'NextRound');
  if (choice === 'can drop') await press(/^Keep 1 exclusion/, 'checkbox');
  await press('Create next round');
  const { projects } = await job.kim.api.listProjects({});
  expect(await job.stored(projects[0].id)).toMatchObject([{ ...details, ...work }]);
});

it('makes one next round, and says how, when an option is changed after a lost answer', async () => {
  const job = await openJob(1);
  await job.show(job.kim, 'NextRound');
  job.backend.faults.fail('lost_reply', { only: 'startNextRound' });
  await press('Create next round');
  await press('Keep members and assignments', 'checkbox');
  await press('Create next round');
  expect(await namesOf(job.kim)).toHaveLength(2);
  expect(screen.getByText(/^Your first try had already made this project/)).toBeOnTheScreen();
});

it('starts no next round without a parcel', async () => {
  const job = await openJob(0);
  await job.show(job.kim, 'NextRound');
  expect(screen.getByText(/^There is no parcel to copy/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create next round' })).toBeDisabled();
});

it("starts a grower's order from their ticked parcels", async () => {
  const job = await openJob([{ grower: '김영수' }, { grower: '김영수' }, { grower: '이순자' }]);
  await job.mark(job.park, job.parcels[0], 'completed');
  await job.show(job.kim, 'NextRound', { parcelIds: job.parcels.slice(0, 2).map(({ id }) => id) });
  await press('Create project');
  const { projects } = await job.kim.api.listProjects({});
  expect(projects[0]).toMatchObject({
    name: '김영수',
    type: 'individual',
    parcelCount: 2,
    unfinishedCount: 2,
  });
  expect(await namesOf(job.park)).toHaveLength(1);
});

it('shortens a proposed name that would be too long', () => {
  const project = { name: '벼'.repeat(100), startDate: '2027-07-14', endDate: '2027-07-16' };
  expect(proposeNextRound(project, '2027-07-20').name).toBe(`${'벼'.repeat(96)} (2)`);
});

it.each([
  ['July', '2027-07-20', { name: 'July (2)', startDate: '2027-08-04', endDate: '2027-08-06' }],
  ['July (2)', '2027-09-01', { name: 'July (3)', startDate: '2027-09-01', endDate: '2027-09-03' }],
  ['Rice (2027)', '2027-07-01', { name: 'Rice (2027) (2)', startDate: '2027-08-04', endDate: '2027-08-06' }],
])('proposes the round after %s on %s', (name, today, proposal) => {
  expect(proposeNextRound({ name, startDate: '2027-07-14', endDate: '2027-07-16' }, today)).toEqual(proposal);
});
