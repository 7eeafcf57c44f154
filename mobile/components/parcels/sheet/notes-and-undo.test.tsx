import { screen } from '@testing-library/react-native';
import { putAppIn } from '@/testing/fake-app-state';
import { openJob } from '@/testing/open-job';
import { pass, press, settle, type } from '@/testing/render-app';
import { endHold, loggedChanges, openRow, openTab, poll, sheetStatus, steady } from '@/testing/work-screens';

/** The sheet of A-1, which Park has completed if an aircraft is given. */
async function openFirst(who, aircraftId) {
  const job = await openJob(2);
  if (aircraftId) await job.mark(job.park, job.parcels[0], 'completed', { aircraftId });
  await openTab(job, job[who], 'Parcels');
  await openRow('A-1');
  return job;
}

async function pressInTurn(...names) {
  for (const name of names) {
    await press(name);
    await steady();
  }
}

describe('Undo', () => {
  test.each(['Start', 'Complete'])('counts down after %s, and leaves nothing in the log', async (action) => {
    const job = await openFirst('park');
    await press(action);
    expect(screen.getByRole('button', { name: 'Undo (5)' })).toBeTruthy();
    await pass(1100);
    await press('Undo (4)');
    expect(sheetStatus().getByText('Pending')).toBeTruthy();
    expect(await loggedChanges(job)).toEqual([]);
  });

  test.each([/^Next/, 'Close'])('is still offered after %s, and names its parcel', async (onward) => {
    const job = await openFirst('park');
    await pressInTurn('Complete', onward);
    expect(screen.getByText('A-1 · Completed')).toBeTruthy();
    await press(/^Undo/);
    expect(await loggedChanges(job)).toEqual([]);
  });

  test('takes back only the latest of two taps when it is tapped twice', async () => {
    const job = await openFirst('park');
    await pressInTurn('Complete', /^Next/, 'Complete', 'Close');
    await press(/^Undo/);
    await press(/^Undo/);
    expect(await loggedChanges(job)).toMatchObject([{ parcelCode: 'A-1' }]);
  });

  test('takes back a reset, with the pilot, time and aircraft intact', async () => {
    const job = await openFirst('kim', 'T40-1');
    const before = await job.stored();
    await press('Reset to pending');
    expect(sheetStatus().getByText('Pending')).toBeTruthy();
    await press(/^Undo/);
    await endHold(job);
    expect(screen.getByText(/by Park · T40-1$/)).toBeTruthy();
    expect(await job.stored()).toEqual(before);
  });

  test('leaves alone a note that was saved after the tap', async () => {
    const job = await openFirst('park');
    await pressInTurn('Complete');
    type('Add a note', 'gate left open');
    await pressInTurn(/^Next/, /^Undo/);
    expect(await loggedChanges(job)).toEqual([]);
    expect(await loggedChanges(job, 'note')).toMatchObject([{ note: 'gate left open' }]);
  });

  test('gives way to Withdraw while the change cannot leave the phone', async () => {
    const job = await openFirst('park');
    job.backend.faults.fail('offline', { times: Infinity });
    await poll(job, job.park);
    await pressInTurn('Complete');
    await endHold(job);
    await pressInTurn('Withdraw', 'Withdraw');
    expect(sheetStatus().getByText('Pending')).toBeTruthy();
  });

  test('gives way to "Marked by mistake", which asks the owner once', async () => {
    const job = await openFirst('park');
    await pressInTurn('Complete');
    await endHold(job);
    expect(screen.queryByRole('button', { name: /^Undo/ })).toBeNull();
    await pressInTurn('Marked by mistake', 'Ask for a reset');
    expect(await loggedChanges(job, 'reset_request')).toMatchObject([
      { parcelCode: 'A-1', userName: 'Park' },
    ]);
    expect(screen.getByRole('button', { name: 'Reset requested' })).toBeDisabled();
    expect(sheetStatus().getByText('Completed')).toBeTruthy();
  });
});

describe('a note', () => {
  const shownNote = () => screen.queryByTestId('sheet-note');

  test("on another pilot's finished parcel looks saved only once it is, and says while it waits", async () => {
    const job = await openFirst('lee', 'T40-1');
    job.backend.faults.fail('offline', { times: Infinity });
    type('Add a note', 'gate left open');
    expect(shownNote()).toBeNull();
    await press('Save note');
    expect(shownNote()).toHaveTextContent(/^gate left openNote by you, \d\d:\d\d · not sent yet$/);
    expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('');

    job.backend.faults.clear();
    expect(await loggedChanges(job, 'note')).toMatchObject([{ note: 'gate left open', userName: 'Lee' }]);
    expect(shownNote()).not.toHaveTextContent(/not sent/);
  });

  test.each(['Close', /^Next/])(
    'typed after Complete is saved by %s, and is there after a restart',
    async (onward) => {
      const job = await openFirst('park');
      await pressInTurn('Complete');
      type('Add a note', 'north edge by hand');
      await press(onward);
      expect(screen.getByText('Note saved on A-1')).toBeTruthy();

      screen.unmount();
      await openTab(job, job.park, 'Parcels');
      await openRow('A-1');
      expect(shownNote()).toHaveTextContent(/north edge by hand/);
      expect(await loggedChanges(job, 'note')).toMatchObject([{ parcelCode: 'A-1' }]);
    },
  );

  test('is saved, once, when the app is left', async () => {
    const job = await openFirst('park');
    type(/^Add a note/, 'ring before spraying');
    await putAppIn('background');
    await putAppIn('active');
    await settle();
    expect(shownNote()).toHaveTextContent(/ring before spraying/);
    await press('Close');
    expect(await loggedChanges(job, 'note')).toHaveLength(1);
  });

  test('that cannot be saved on closing comes back, and goes only after a question', async () => {
    const job = await openFirst('park');
    type(/^Add a note/, '벌'.repeat(1001));
    await press('Close');
    expect(screen.getByText('Your note on A-1 is not saved')).toBeTruthy();
    await press('Close');
    await press('Keep editing');
    await press('Save note');
    expect(screen.getByText('Use up to 1,000 characters.')).toBeTruthy();
    type('Add a note', '벌');
    await press('Save note');
    expect(await loggedChanges(job, 'note')).toMatchObject([{ note: '벌' }]);
  });

  test('keeps its own author and time through later changes', async () => {
    const job = await openJob(1);
    const clientTime = new Date(Date.now() - 2 * 86_400_000).toISOString();
    let { parcel } = await job.mark(job.lee, job.parcels[0], 'in_progress');
    const interruption = { reason: 'wind', note: 'North half not sprayed yet', clientTime };
    ({ parcel } = await job.mark(job.lee, parcel, 'interrupted', interruption));
    await job.mark(job.park, parcel, 'completed');
    await openTab(job, job.kim, 'Parcels');
    await openRow('A-1');
    expect(screen.getByText(/^Completed \d\d:\d\d by Park$/)).toBeTruthy();
    expect(shownNote()).toHaveTextContent(/^North half not sprayed yetNote by Lee, \d+ \w+ \d\d:\d\d$/);
  });
});

test("a reason that a teammate's change leaves no use for becomes a note", async () => {
  const job = await openFirst('park');
  await pressInTurn('Exclude');
  type(/reason|why/i, '30 hives to the south');
  await job.mark(job.kim, job.parcels[0], 'in_progress');
  await poll(job, job.park);
  await press('Close');
  expect(await loggedChanges(job, 'note')).toMatchObject([{ note: '30 hives to the south' }]);
});
