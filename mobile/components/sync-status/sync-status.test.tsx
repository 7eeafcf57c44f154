import { POLL_INTERVAL_MS } from '@pestwork/core';
import { act, screen } from '@testing-library/react-native';
import { addNote, flushQueue, recordStatus, requestReset } from '@/store/queue';
import { openJob } from '@/testing/open-job';
import { pass, press, settle } from '@/testing/render-app';
import { endHold, loggedChanges, steady } from '@/testing/work-screens';

async function record({ projectId, park }, { id }, status, text = {}) {
  await act(() =>
    park.phone.dispatch(recordStatus({ projectId, parcelIds: [id], status, source: 'sheet', ...text })),
  );
  await settle();
}

const flush = ({ park }) => act(() => park.phone.dispatch(flushQueue()));

async function goOffline(job) {
  await job.show(job.park);
  job.backend.faults.fail('offline', { times: Infinity });
  act(() => job.park.phone.wake('network_lost'));
  await settle();
}

async function comeBack(job) {
  job.backend.faults.clear();
  await flush(job);
  await settle();
}

async function confirm(name) {
  await steady();
  await press(name);
  await press(name);
}

async function openFlaggedBy(fault) {
  const job = await openJob(1);
  await job.show(job.park);
  job.backend.faults.fail(fault, { only: 'sendChanges', times: 5 });
  await record(job, job.parcels[0], 'completed');
  for (let attempt = 0; attempt < 5; attempt++) await endHold(job);
  await press(/1 change needs your attention/);
  return job;
}

test('the banner counts waiting changes and leads to them, and one that was never sent can be withdrawn', async () => {
  const job = await openJob(2);
  await goOffline(job);
  await record(job, job.parcels[0], 'completed');
  await press(/Offline – 1 change pending/);
  await confirm('Withdraw');
  expect(screen.getByText('Everything is sent')).toBeTruthy();

  await record(job, job.parcels[1], 'interrupted', { reason: 'rain' });
  expect(screen.getByText('Offline – 2 changes pending')).toBeTruthy();
  await comeBack(job);
  expect(screen.getByTestId('sync-banner')).toBeEmptyElement();
  expect(await loggedChanges(job)).toMatchObject([
    { parcelCode: 'A-2' },
    { parcelCode: 'A-2', reason: 'rain' },
  ]);
});

test('the reason of an exclusion that was refused after a hand-over can be left for the next pilot', async () => {
  const job = await openJob(1);
  await goOffline(job);
  await record(job, job.parcels[0], 'excluded', { reason: 'beehives' });
  job.backend.faults.clear();
  await job.assign(job.parcels, job.lee);
  await comeBack(job);

  await press(/A-1 · /);
  await pass(POLL_INTERVAL_MS);
  await press('Leave as a note');
  expect(await loggedChanges(job, 'note')).toMatchObject([{ userName: 'Park', note: 'beehives' }]);
  expect(screen.getByText('Everything is sent')).toBeTruthy();
});

test('a conflict is announced on any screen, and stays until it is discarded', async () => {
  const job = await openJob(1);
  await goOffline(job);
  await record(job, job.parcels[0], 'completed', { note: 'two passes' });
  job.backend.faults.clear();
  await job.mark(job.lee, job.parcels[0], 'excluded', { reason: 'beehives' });
  await comeBack(job);

  await press(/A-1 · Updated by another member – review and retry/);
  expect(screen.getByTestId('review-card')).toHaveTextContent(
    /You, .*Completed.*two passes.*Lee, .*Excluded.*beehives.*no longer possible.*owner has been told/,
  );
  expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  await steady();
  await press('Discard');
  await press('Keep it');
  expect(screen.getByTestId('review-card')).toBeTruthy();
  await confirm('Discard');
  expect(screen.getByText('Everything is sent')).toBeTruthy();
});

test('a change that failed five times is flagged, and Retry all sends it', async () => {
  const job = await openFlaggedBy('server_fault');
  expect(screen.getByTestId('change-card')).toHaveTextContent(/A-1.*failed 5 times/);
  await steady();
  await press('Retry all');
  expect(await screen.findByText('Everything is sent')).toBeTruthy();
  expect(await loggedChanges(job)).toHaveLength(1);
});

test('changes to a project that is closed to the user stay readable', async () => {
  const job = await openJob(1);
  await goOffline(job);
  await record(job, job.parcels[0], 'excluded', { reason: 'power lines' });
  await press(/Offline – 1 change pending/);
  job.backend.faults.clear();
  await job.kim.api.removeMember({ projectId: job.projectId, userId: job.park.user.id });
  await comeBack(job);

  if (screen.queryByText(/needs your attention/)) await press(/needs your attention/);
  expect(screen.getByTestId('change-card')).toHaveTextContent(
    /A-1.*Rice field spray.*not sent.*Excluded.*power lines/,
  );
});

test('Discard says so when a change may have arrived', async () => {
  await openFlaggedBy('lost_reply');
  await steady();
  await press('Discard');
  expect(screen.getByText(/It may have reached the server already/)).toBeTruthy();
});

test('while the server cannot write, the banner counts every kind that waits, and Sync status names them', async () => {
  const job = await openJob([{ address: '가온군 새들면 들녘리 214-3' }]);
  const target = { projectId: job.projectId, parcelIds: [job.parcels[0].id] };
  await job.show(job.park);
  job.backend.faults.fail('storage_unavailable', { only: 'sendChanges', times: Infinity });
  await record(job, job.parcels[0], 'completed');
  await act(() => job.park.phone.dispatch(addNote({ ...target, note: 'gate locked' })));
  await act(() => job.park.phone.dispatch(requestReset(target)));
  for (let attempt = 0; attempt < 6; attempt++) await endHold(job);

  await press('Server problem – 3 changes pending');
  await steady();
  await press('Send now');
  expect(screen.getByText(/cannot take changes right now/)).toBeTruthy();
  const [completion, note, request] = screen.getAllByTestId('change-card');
  expect(completion).toHaveTextContent(/^들녘리 214-3.*Completed/);
  expect(note).toHaveTextContent(/^들녘리 214-3.*gate locked/);
  expect(request).toHaveTextContent(/^들녘리 214-3.*Marked by mistake/);

  job.backend.faults.clear();
  await endHold(job);
  expect(screen.getByText('Everything is sent')).toBeTruthy();
});

test('an open Sync status follows the owner: Retry returns with the parcel, and a decision closes the cards', async () => {
  const job = await openJob(2);
  const { kim, projectId } = job;
  await job.show(job.park);
  for (const parcel of job.parcels) await record(job, parcel, 'completed');
  await job.assign(job.parcels, job.lee);
  await endHold(job);
  await press(/assigned to another member/);
  expect(screen.getAllByRole('button', { name: 'Retry' })[0]).toBeDisabled();

  await job.assign(job.parcels, job.park);
  await pass(POLL_INTERVAL_MS);
  expect(screen.getAllByRole('button', { name: 'Retry' })[0]).toBeEnabled();

  const entryIds = (await kim.api.listDecisions({ projectId })).waiting.map(({ id }) => id);
  await kim.api.decide({ projectId, body: { decision: 'accept', entryIds } });
  await pass(POLL_INTERVAL_MS);
  expect(screen.getByText('2 parcels · The owner accepted your completion.')).toBeTruthy();
  expect(screen.getAllByTestId('decided-card')).toHaveLength(2);
  expect(screen.getByText('Everything is sent')).toBeTruthy();
});

test('a damaged change is announced at launch, by its parcel, until it is discarded', async () => {
  const job = await openJob(1);
  const { disk } = job.park.phone;
  await goOffline(job);
  await record(job, job.parcels[0], 'completed');
  screen.unmount();
  disk.cutShort(disk.keysWith('/change/')[0]);
  await job.show(job.park);

  await press(/1 change needs your attention/);
  expect(screen.getByTestId('unreadable-card')).toHaveTextContent(/A-1.*damaged on the phone/);
  expect(screen.queryByText('Everything is sent')).toBeNull();
  await confirm('Discard');
  expect(screen.getByText('Everything is sent')).toBeTruthy();
});
