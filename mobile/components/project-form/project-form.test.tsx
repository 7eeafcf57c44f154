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

it('names what a deletion loses and for whom, and deletes only on confirmation', async () => {
  const job = await openJob(3);
  await job.show(job.kim);
  await press('Project actions');
  await press('Delete project');
  expect(screen.getByRole('heading', { name: 'Delete “Rice field spray”?' })).toBeOnTheScreen();
  expect(screen.getByText(/Its 3 parcels, its history and its reports/)).toBeOnTheScreen();
  expect(screen.getByText(/disappears for Park, Lee\./)).toBeOnTheScreen();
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
  ['July', '2027-07-20', { name: 'July (2)', startDate: '2027-08-04', endDate: '2027-08-06' }],
  ['July (2)', '2027-09-01', { name: 'July (3)', startDate: '2027-09-01', endDate: '2027-09-03' }],
  ['Rice (2027)', '2027-07-01', { name: 'Rice (2027) (2)', startDate: '2027-08-04', endDate: '2027-08-06' }],
])('proposes the round after %s on %s', (name, today, proposal) => {
  expect(proposeNextRound({ name, startDate: '2027-07-14', endDate: '2027-07-16' }, today)).toEqual(proposal);
});
