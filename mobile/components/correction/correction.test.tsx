import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SelectField } from '@/components/common';
import { openJob } from '@/testing/open-job';
import { press, type } from '@/testing/render-app';
import { loggedChanges } from '@/testing/work-screens';

const open = (job) => job.show(job.kim, 'Correction', { parcelIds: job.parcels.map(({ id }) => id) });

async function choosePilot(label) {
  const { options, onChange } = screen.UNSAFE_getByType(SelectField).props;
  await act(async () => onChange(options.find((option) => option.label === label).value));
}

/** Sets the phone's own picker to this day and time, whatever the phone's zone. */
async function pickTime(minute) {
  await press(/^When/);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(minute));
    return press('Done');
  }
  for (const mode of ['date', 'time']) {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog.mode).toBe(mode);
    await act(async () => dialog.onValueChange({}, new Date(minute)));
  }
}

async function record(reason = 'Dead phone') {
  type('Reason', reason);
  await press(/^Record \d+ parcel/);
}

it('records parcels for a pilot who has left, at the Korean time flown', async () => {
  const job = await openJob([{ address: '솔뫼리 1' }, { address: '솔뫼리 2' }, { address: '여울리 1' }]);
  await job.kim.api.removeMember({ projectId: job.projectId, userId: job.lee.user.id });
  await open(job);
  expect(screen.getByText('솔뫼리 (2), 여울리 (1) · all pending')).toBeOnTheScreen();
  await press('Record 3 parcels as sprayed');
  expect(screen.getAllByText('This is required.')).toHaveLength(2);

  await choosePilot('Lee (left)');
  type('Aircraft', 'T40-2');
  await pickTime('2099-07-15T06:00');
  await record();
  expect(screen.getByText('The time of spraying cannot be in the future.')).toBeOnTheScreen();
  await pickTime('2025-07-15T06:00');
  await record();
  const flight = {
    completedBy: job.lee.user.id,
    completedAt: '2025-07-14T21:00:00.000Z',
    aircraftId: 'T40-2',
  };
  expect(await job.stored()).toMatchObject([flight, flight, flight]);
});

it('proposes the assignee and their usual aircraft, and warns before replacing a completion', async () => {
  const job = await openJob(2);
  await job.assign(job.parcels, job.park);
  await job.mark(job.park, job.parcels[0], 'completed', { aircraftId: 'T40-7' });
  await open(job);
  expect(screen.getByText(/^1 of these is already completed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Aircraft')).toHaveDisplayValue('T40-7');
  await choosePilot('Lee');
  expect(screen.getByLabelText('Aircraft')).toHaveDisplayValue('');
});

it("changes only the pilot of completions, and keeps each one's time and aircraft", async () => {
  const job = await openJob(2);
  for (const parcel of job.parcels)
    await job.mark(job.park, parcel, 'completed', { aircraftId: parcel.code });
  const before = await job.stored();
  await open(job);
  await choosePilot('Lee');
  await record();
  expect(await job.stored()).toMatchObject(
    before.map(({ completedAt, aircraftId }) => ({ completedAt, aircraftId, completedBy: job.lee.user.id })),
  );
});

it.each([
  ['Called off', { status: 'excluded', statusReason: 'Beehives nearby' }],
  ['Still to do', { status: 'pending', statusReason: null }],
])('records a started parcel as %s, with no completion', async (truth, work) => {
  const job = await openJob(1);
  await job.mark(job.park, job.parcels[0], 'in_progress');
  await open(job);
  await press(truth, 'radio');
  await record('Beehives nearby');
  expect(await job.stored()).toMatchObject([work]);
  expect(await loggedChanges(job)).toMatchObject([{ toStatus: 'in_progress' }]);
});

it('shows work that arrived while the form was open before it is overwritten', async () => {
  const job = await openJob(2);
  await open(job);
  await press('Called off', 'radio');
  await job.mark(job.park, job.parcels[0], 'completed');
  await record();
  expect(screen.getByText(/^Updated by another member/)).toBeOnTheScreen();
  expect(screen.getByText('1 completed parcel will no longer count for its pilot.')).toBeOnTheScreen();
  expect(await loggedChanges(job, 'correction')).toEqual([]);
  await record();
  expect(await loggedChanges(job, 'correction')).toHaveLength(2);
});

it("warns before replacing the pilot's own record, if all of it arrived while the form was open", async () => {
  const job = await openJob(1);
  await job.assign(job.parcels, job.park);
  await open(job);
  await job.mark(job.park, job.parcels[0], 'completed', { aircraftId: 'T40-1' });
  await record();
  expect(screen.getByText(/already completed.*replaced/)).toBeOnTheScreen();
});

it('corrects once when the first answer is lost', async () => {
  const job = await openJob(1);
  await job.assign(job.parcels, job.park);
  await open(job);
  job.backend.faults.fail('lost_reply', { only: 'correctRecord' });
  await record();
  await record();
  expect(screen.getByText('1 parcel corrected')).toBeOnTheScreen();
  expect(await loggedChanges(job, 'correction')).toHaveLength(1);
});
