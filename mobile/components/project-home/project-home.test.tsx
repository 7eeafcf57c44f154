import { addDays, DAY_MS, koreanDay } from '@pestwork/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareFile } from '@/services/files/share-file';
import { recordStatus } from '@/store/queue';
import { signIn } from '@/store/session';
import { openJob } from '@/testing/open-job';
import { createProject, PASSWORD, press, renderApp, type } from '@/testing/render-app';
import { TestPhone } from '@/testing/test-phone';
import { listedCodes } from '@/testing/work-screens';

jest.mock('@/services/files/share-file');
jest.mock('expo-location', () => jest.requireActual('@/testing/fake-location').expoLocation);

const button = (name) => screen.queryByRole('button', { name });
const headings = () => screen.getAllByRole('heading').map((heading) => [heading.props.children].flat()[0]);

function expectRows(...patterns) {
  const rows = screen.getAllByTestId('progress-row');
  expect(rows).toHaveLength(patterns.length);
  rows.forEach((row, at) => expect(row).toHaveTextContent(patterns[at]));
}

const inDays = (days) => addDays(koreanDay(Date.now()), days);

const paddies = [
  { address: '신리 1', grower: '김영수', growerPhone: '010-0000-0001' },
  { address: '신리 2', grower: '김영수', growerPhone: '010-0000-0001' },
  { address: '신리 3', grower: '김영수', growerPhone: '010-0000-0002' },
  { address: '용신리 1' },
  { address: '용신리 2' },
];

async function workedJob(fields) {
  const job = await openJob(paddies, fields);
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
  expect(screen.getByTestId('status-table')).toHaveTextContent(/Pending22,000 m²/);
  expectRows(/^KimNo parcels/, /^Park1,000 of 2,000 m²/, /^Lee/, /^Unassigned2 parcels0 of 2,000 m²/);
  expect(screen.getByText(/wind too strong/)).toBeOnTheScreen();
  expect(headings().slice(1)).toEqual(['Needs attention']);
});

it('an individual project leads with its checklist, and loses no section', async () => {
  const job = await workedJob({ type: 'individual' });
  await job.show(job.kim);
  expect(headings().slice(1)).toEqual(['Checklist', 'Needs attention']);
  expectRows(/^Kim/, /^Park/, /^Lee/, /^Unassigned/);
});

it('shows progress by village with the least done first, by grower and by day', async () => {
  const job = await workedJob();
  await job.show(job.lee);
  await press('Villages', 'radio');
  expectRows(/^용신리0 of 2,000 m²/, /^신리Park1,000 of 2,000 m²/);
  await press('Growers', 'radio');
  expectRows(/^김영수010-0000-0001302 of 302 pyeong/, /^김영수010-0000-00020 of 302/, /^No grower0 of 605/);
  await press('Days', 'radio');
  expectRows(/^\d+ \w{3}1 parcel1,000 m²/);
});

it.each([
  ['Team', /^Unassigned/, ['A-4', 'A-5']],
  ['Team', 'Park', ['A-1', 'A-2', 'A-3']],
  ['Villages', '신리', ['A-1', 'A-2', 'A-3']],
  ['Growers', '010-0000-0002', ['A-3']],
  ['Growers', 'No grower', ['A-4', 'A-5']],
  ['Days', /^\d+ \w{3}$/, ['A-1']],
])('under %s, the row %s opens its parcels', async (grouping, name, codes) => {
  const job = await workedJob();
  await job.show(job.kim);
  await press(grouping, 'radio');
  await press(name);
  expect(screen.getByRole('tab', { name: 'Parcels' })).toBeSelected();
  expect(listedCodes()).toEqual(codes);
});

it('a status shows its pyeong and opens its parcels', async () => {
  const job = await workedJob();
  await job.show(job.kim);
  fireEvent.press(screen.getByTestId('status-table'));
  await press('2 parcels · 2,000 m² · 605 pyeong');
  expect(listedCodes()).toEqual(['A-4', 'A-5']);
});

it('finds one of many growers by the end of their phone number', async () => {
  const job = await openJob(
    Array.from({ length: 14 }, (_, at) => ({ grower: `G${at}`, growerPhone: `010-0000-${7100 + at}` })),
  );
  await job.show(job.kim);
  await press('Growers', 'radio');
  type('Grower or phone', '7109');
  expectRows(/^G9/);
});

it('counts work for whoever did it: unassigned, reassigned, or by someone who has left', async () => {
  const job = await openJob(4);
  const { kim, park, lee, parcels, projectId } = job;
  await job.mark(park, parcels[0], 'completed');
  await job.mark(park, parcels[1], 'completed');
  await job.mark(lee, parcels[2], 'completed');
  await job.assign(parcels.slice(1), kim);
  await kim.api.removeMember({ projectId, userId: lee.user.id });
  await job.show(kim);
  expectRows(/^Kim0 of 1,000 m²/, /^Park2,000 of 2,000 m²/, /^Lee \(left\)1,000 of 1,000 m²/);
});

it('gives someone who works alone the whole job, not "No parcels"', async () => {
  const { backend, lee } = await openJob(0);
  const { id: projectId } = await createProject(lee, { type: 'individual' });
  backend.seedParcels(projectId, [{ code: 'S-1', areaM2: 700, lat: 36, lng: 127 }]);
  await renderApp(lee.phone, { name: 'Project', params: { projectId } });
  expectRows(/^Lee0 of 700 m²/);
});

it.each([
  [-1, 1, '2 days left: 1,500 m² a day'],
  [-1, 0, 'Last day: 3,000 m² left'],
  [-5, -2, '2 days overdue: 3,000 m² left'],
  [2, 4, '3 days: 1,000 m² a day'],
])('a job from day %i to day %i gives its pace beside yesterday’s', async (start, end, pace) => {
  const job = await openJob(4, { startDate: inDays(start), endDate: inDays(end) });
  const completedAt = new Date(Date.now() - DAY_MS).toISOString();
  const body = { requestId: 'late', reason: 'late', status: 'completed', completedAt };
  await job.kim.api.correctRecord({ projectId: job.projectId, body: { ...body, parcels: [job.parcels[0]] } });
  await job.show(job.kim);
  expect(screen.getByText(pace)).toBeOnTheScreen();
  expect(screen.getByText('1,000 m² done yesterday')).toBeOnTheScreen();
});

it('tells the owner of a restore and its dates, until they dismiss it', async () => {
  const job = await openJob(1);
  const restore = { restoredAt: '2027-07-15T00:00:00Z', backupAt: '2027-07-07T09:30:00Z' };
  const phone = new TestPhone({
    connect(credentials) {
      const api = job.backend.connect(credentials);
      return { ...api, readProject: async (call) => ({ ...(await api.readProject(call)), restore }) };
    },
  });
  await phone.launch();
  await phone.dispatch(signIn({ email: job.kim.user.email, password: PASSWORD }));
  await job.show({ phone });
  const news = /^On 15 Jul 2027 09:00 the server went back to a backup from 7 Jul 2027 18:30/;
  expect(screen.getByText(news)).toBeOnTheScreen();
  await press('Got it');
  expect(screen.queryByText(news)).toBeNull();
});

it('hands the owner the result list', async () => {
  const job = await openJob(1);
  await job.show(job.kim);
  await press('Download the result list');
  expect(shareFile).toHaveBeenCalledTimes(1);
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
  expect(await screen.findByText('Unassigned')).toBeOnTheScreen();
});

it("offers a member none of the owner's actions", async () => {
  const job = await workedJob();
  await job.show(job.lee);
  expect(button('Work mode')).toBeOnTheScreen();
  expect(
    ['Project actions', 'Import', 'Report', /^Assign/, /^Hand over/, /result list/].filter(button),
  ).toEqual([]);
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
