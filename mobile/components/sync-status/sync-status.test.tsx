import { act, screen } from '@testing-library/react-native';
import { flushQueue, recordStatus } from '@/store/queue';
import { openJob } from '@/testing/open-job';
import { press, settle } from '@/testing/render-app';
import { loggedChanges, steady } from '@/testing/work-screens';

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
  const job = await openJob(1);
  await job.show(job.park);
  job.backend.faults.fail('server_fault', { only: 'sendChanges', times: 5 });
  await record(job, job.parcels[0], 'completed');
  for (let attempt = 1; attempt < 5; attempt++) {
    act(() => job.park.phone.runTimers());
    await settle();
  }

  await press(/1 change needs your attention/);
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
