import { act, screen } from '@testing-library/react-native';
import { recordStatus } from '@/store/queue';
import { selectChosenFilter } from '@/store/work-view';
import { openJob } from '@/testing/open-job';
import { press } from '@/testing/render-app';

jest.mock('expo-location', () => jest.requireActual('@/testing/fake-location').expoLocation);

const button = (name) => screen.queryByRole('button', { name });
const headings = () => screen.getAllByRole('heading').map((heading) => [heading.props.children].flat()[0]);

async function workedJob(fields) {
  const job = await openJob(5, fields);
  const { park, parcels } = job;
  await job.assign(parcels.slice(0, 3), park);
  await job.mark(park, parcels[0], 'completed', { clientTime: new Date(Date.now() - 1000).toISOString() });
  await job.mark(park, parcels[1], 'excluded', { reason: 'beehives' });
  const { parcel } = await job.mark(park, parcels[2], 'in_progress');
  await job.mark(park, parcel, 'interrupted', { reason: 'wind too strong' });
  return job;
}

it('a joint project shows its totals, then each member, the unassigned rest and what was interrupted', async () => {
  const job = await workedJob();
  await job.show(job.kim);
  expect(await screen.findByText('1,000 of 4,000 m²')).toBeOnTheScreen();
  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(button('Pending')).toHaveTextContent(/Pending22,000 m²605 pyeong/);
  expect(screen.getAllByTestId('member-progress')[1]).toHaveTextContent(/Park.*1,000 of 2,000 m²/);
  expect(screen.getByText('Unassigned · 2 parcels')).toBeOnTheScreen();
  expect(screen.getByText(/wind too strong/)).toBeOnTheScreen();
  expect(headings().slice(1)).toEqual(['Team', 'Needs attention', 'Completed per day']);
});

it('an individual project leads with its checklist, and loses no section', async () => {
  const job = await workedJob({ type: 'individual' });
  await job.show(job.kim);
  expect(headings().slice(1)).toEqual(['Checklist', 'Team', 'Needs attention', 'Completed per day']);
});

it.each([
  ['Excluded', () => ({ assignee: 'all', statuses: ['excluded'] })],
  [/^Unassigned/, () => ({ assignee: 'unassigned', statuses: [] })],
  ['Park', (job) => ({ assignee: job.park.user.id })],
  [/^\d+ \w{3}$/, () => ({ statuses: ['completed'], completedOn: expect.stringMatching(/^20/) })],
])('the figure %s opens the parcels behind it', async (name, filter) => {
  const job = await workedJob();
  await job.show(job.kim);
  await press(name);
  expect(selectChosenFilter(job.kim.phone.state, job.projectId)).toMatchObject(filter(job));
  expect(screen.getByRole('tab', { name: 'Parcels' })).toBeSelected();
});

it('says when its figures include a change that is not sent yet', async () => {
  const job = await openJob(2);
  await job.show(job.park);
  job.backend.faults.fail('offline', { times: Infinity });
  const tap = {
    projectId: job.projectId,
    parcelIds: [job.parcels[0].id],
    status: 'completed',
    source: 'sheet',
  };
  await act(() => job.park.phone.dispatch(recordStatus(tap)));
  expect(screen.getByText('50%')).toBeOnTheScreen();
  expect(screen.getByText('Includes changes not sent yet')).toBeOnTheScreen();
});

it('says when the phone has no room to keep the project offline', async () => {
  const job = await openJob(2);
  job.park.phone.disk.fill();
  await job.show(job.park);
  expect(await screen.findByText(/not available offline/)).toBeOnTheScreen();
});

it('offers a retry when the parcels cannot be loaded', async () => {
  const job = await openJob(2);
  job.backend.faults.fail('server_fault', { only: 'listParcels', times: Infinity });
  await job.show(job.park);
  job.backend.faults.clear();
  await press('Retry');
  expect(await screen.findByText('Unassigned · 2 parcels')).toBeOnTheScreen();
});

it("offers a member none of the owner's actions", async () => {
  const job = await workedJob();
  await job.show(job.lee);
  expect(button('Work mode')).toBeOnTheScreen();
  expect(['Project actions', 'Import', 'Report', 'Assign', /^Hand over/].filter(button)).toEqual([]);
});

it.each([
  ['joint', [/Import parcels/, /Share a join code/, /Assign parcels/]],
  ['individual', [/Add a parcel/, /Import parcels/]],
])('an empty %s project offers its first steps', async (type, offers) => {
  const job = await openJob(0, { type });
  await job.show(job.kim);
  const all = [/Add a parcel/, /Import parcels/, /Share a join code/, /Assign parcels/];
  expect(all.filter(button)).toEqual(offers);
});

describe('a refused completion', () => {
  async function lostTo(status) {
    const job = await openJob(1);
    await job.mark(job.lee, job.parcels[0], status);
    await expect(job.mark(job.park, job.parcels[0], 'completed', { aircraftId: 'T40-7' })).rejects.toThrow();
    await job.show(job.kim);
    expect(await screen.findByText(/^Park completed it/)).toBeOnTheScreen();
    return job;
  }

  it("is accepted with the pilot's name and aircraft", async () => {
    const job = await lostTo('in_progress');
    await press('Accept');
    expect(await job.stored()).toMatchObject([{ completedBy: job.park.user.id, aircraftId: 'T40-7' }]);
    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(button('Accept')).toBeNull();
  });

  it('warns of a double spraying, and can then only be dismissed', async () => {
    const job = await lostTo('completed');
    expect(screen.getByText(/may have been sprayed twice/)).toBeOnTheScreen();
    expect(button('Accept')).toBeDisabled();
    await press('Dismiss');
    expect(await job.stored()).toMatchObject([{ completedBy: job.lee.user.id }]);
    expect(button('Dismiss')).toBeNull();
  });
});
