import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openJob } from '@/testing/open-job';
import { pass, press, settle, type } from '@/testing/render-app';
import { endHold, loggedChanges, openRow, openTab, poll, sheetStatus, steady } from '@/testing/work-screens';

const NOTE = 'Add a note (optional)';
const REASON = 'Reason for interrupting';
const ACTIONS = [
  'Start',
  'Complete',
  'Interrupt',
  'Exclude',
  'Reset to pending',
  'Marked by mistake',
  'Correct the record',
];

const offered = () => ACTIONS.filter((name) => screen.queryByRole('button', { name, disabled: false }));

async function openFirst(job, person) {
  await openTab(job, person, 'Parcels');
  await openRow('A-1');
}

test.each([
  ['park', [], ['Start', 'Complete', 'Interrupt', 'Exclude'], /Assigned to you/],
  [
    'park',
    ['in_progress'],
    ['Complete', 'Interrupt', 'Marked by mistake'],
    /Only a pending parcel can be excluded/,
  ],
  ['park', ['in_progress', 'interrupted'], ['Start', 'Complete', 'Marked by mistake'], /Already interrupted/],
  ['park', ['completed'], ['Marked by mistake'], /^Completed .* by you · sent$/],
  ['kim', ['in_progress', 'interrupted'], ['Start', 'Complete', 'Correct the record'], /Already interrupted/],
  ['kim', ['excluded'], ['Reset to pending'], /^Excluded .* by Park$/],
  ['lee', [], [], /Only its assignee or the owner/],
  ['lee', ['completed'], [], /^Completed .* by Park$/],
])("%s is offered the legal actions on Park's parcel after %j", async (who, path, actions, why) => {
  const job = await openJob(1);
  await job.assign(job.parcels, job.park);
  let [parcel] = job.parcels;
  for (const status of path) ({ parcel } = await job.mark(job.park, parcel, status, { reason: 'wind' }));
  await openFirst(job, job[who]);
  expect(offered()).toEqual(actions);
  expect(screen.getByText(why)).toBeTruthy();
});

test('the sheet is titled by village and lot, keeps the code, warns, and calls the grower', async () => {
  const job = await openJob([
    {
      code: '4715034021102140003',
      address: '가온군 새들면 들녘리 214-3',
      grower: '김영수',
      growerPhone: '010-0000-1038',
      caution: '북쪽 벌통 20통',
    },
  ]);
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openTab(job, job.park, 'Parcels');
  expect(screen.getByTestId('parcel-row')).toHaveTextContent(/김영수.*북쪽 벌통 20통/);
  await openRow('들녘리 214-3');

  expect(screen.getByRole('heading', { name: '들녘리 214-3' })).toBeTruthy();
  expect(screen.getByText('가온군 새들면 · 4715034021102140003')).toBeTruthy();
  expect(screen.getByLabelText('들녘리 214-3')).toHaveTextContent(
    /010-0000-1038.*북쪽 벌통 20통.*Start.*Complete/,
  );
  await press('Call 김영수');
  expect(openURL).toHaveBeenCalledWith('tel:01000001038');
});

test('Complete works 0.3 s after the sheet opens, but not on the bounce of the tap that opened it', async () => {
  const job = await openJob(1);
  await openTab(job, job.kim, 'Parcels');
  fireEvent.press(await screen.findByText('A-1'));
  fireEvent.press(screen.getByRole('button', { name: 'Complete' }));
  await pass(300);
  expect(sheetStatus().getByText('Pending')).toBeTruthy();
  await press('Complete');
  expect(sheetStatus().getByText('Completed')).toBeTruthy();
});

test('a double tap records once, and its second half can land on neither Undo nor Next', async () => {
  const job = await openJob(2);
  await openFirst(job, job.kim);
  const complete = screen.getByRole('button', { name: 'Complete' });
  fireEvent.press(complete);
  fireEvent.press(complete);
  await settle();
  await press(/^Undo/);
  await press(/^Next/);
  expect(screen.getByRole('heading', { name: 'A-1' })).toBeTruthy();
  expect(await loggedChanges(job)).toMatchObject([{ toStatus: 'completed' }]);
});

test("Next is the nearest parcel left in the pilot's filter", async () => {
  const job = await openJob([
    { address: '들녘리 1' },
    { address: '들녘리 2' },
    { address: '들녘리 3' },
    { address: '들녘리 4' },
    { address: '신리 1', lng: 127.02 },
  ]);
  await job.assign(job.parcels.toSpliced(1, 1), job.park);
  await job.mark(job.park, job.parcels[2], 'excluded', { reason: 'bees' });
  await openTab(job, job.park, 'Parcels');
  await openRow('들녘리 1');
  for (const next of ['Next: 4 · 270 m', 'Next: 신리 1 · 1.5 km']) {
    await press('Complete');
    await steady();
    await press(next);
    await pass(300);
  }
  await press('Complete');
  expect(screen.queryByRole('button', { name: /^Next/ })).toBeNull();
  expect((await loggedChanges(job)).map(({ parcelCode }) => parcelCode)).toEqual([
    'A-3',
    'A-1',
    'A-4',
    'A-5',
  ]);
});

test('a refused completion is shown as reported to everyone, and Next passes it by', async () => {
  const job = await openJob(3);
  await job.assign(job.parcels, job.park);
  await job.mark(job.lee, job.parcels[1], 'completed').catch(() => {});
  await job.mark(job.park, job.parcels[0], 'completed');
  await openFirst(job, job.park);
  expect(screen.getByRole('button', { name: /^Next: A-3/ })).toBeTruthy();
  await press('Close');

  expect(screen.getAllByTestId('parcel-row')[1]).toHaveTextContent(/A-2.*Reported as sprayed/);
  await openRow('A-2');
  expect(screen.getByText(/^Reported as sprayed by Lee, \d\d:\d\d/)).toBeTruthy();
  expect(screen.queryByText('Not worked yet')).toBeNull();
});

test('the sheet shows the recorded aircraft and opens the timeline', async () => {
  const job = await openJob(1);
  const { parcel } = await job.mark(job.lee, job.parcels[0], 'in_progress');
  await job.mark(job.park, parcel, 'completed', { aircraftId: 'T40-1' });
  await openFirst(job, job.kim);
  expect(screen.getByText(/^Completed \d\d:\d\d by Park · T40-1$/)).toBeTruthy();
  await press('Timeline');
  expect(await screen.findByText(/Lee/)).toBeTruthy();
});

test('completing with no aircraft ID brings one reminder, which can be skipped', async () => {
  const job = await openJob(2);
  await openFirst(job, job.park);
  await press('Complete');
  await steady();
  await press('Skip');
  await press(/^Next/);
  await steady();
  await press('Complete');
  expect(screen.queryByTestId('aircraft-reminder')).toBeNull();
  expect(await loggedChanges(job)).toHaveLength(2);
});

test('an aircraft ID entered at the reminder goes with the next completion', async () => {
  const job = await openJob(2);
  await openFirst(job, job.park);
  await press('Complete');
  await steady();
  await press('Enter it');
  fireEvent.changeText(screen.getAllByLabelText('Aircraft ID').at(-1), 'T40-7');
  await press('Save');
  await press(/^Next/);
  await steady();
  await press('Complete');
  expect((await loggedChanges(job)).at(-1)).toMatchObject({ parcelCode: 'A-2', aircraftId: 'T40-7' });
});

test('a cancelled reason for interrupting is not offered for excluding', async () => {
  const job = await openJob(1);
  await openFirst(job, job.park);
  await press('Interrupt');
  await steady();
  type(REASON, 'gusts');
  await press('Cancel');
  await steady();
  await press('Exclude');
  expect(screen.getByLabelText('Reason for excluding')).toHaveDisplayValue('');
});

test("a sheet that is only looked at follows a teammate's change without a warning", async () => {
  const job = await openJob(1);
  await openFirst(job, job.park);
  await job.mark(job.lee, job.parcels[0], 'in_progress');
  await poll(job, job.park);
  expect(sheetStatus().getByText('In progress')).toBeTruthy();
  type(NOTE, 'typed afterwards');
  expect(screen.queryByText(/Updated by another member/)).toBeNull();
});

test('a reason must have 1–200 characters, and a preset fills it in', async () => {
  const job = await openJob(1);
  await openFirst(job, job.park);
  await press('Interrupt');
  await steady();
  for (const [reason, error] of [
    ['   ', 'This is required.'],
    ['바'.repeat(201), 'Use up to 200 characters.'],
  ]) {
    type(REASON, reason);
    await press('Save');
    expect(screen.getByText(error)).toBeTruthy();
  }
  expect(await loggedChanges(job)).toEqual([]);

  await press('Beehives nearby', 'radio');
  type(NOTE, 'back at dusk');
  await press('Save');
  await steady();
  expect(await loggedChanges(job)).toMatchObject([
    { toStatus: 'in_progress', reason: null },
    { toStatus: 'interrupted', reason: 'Beehives nearby', note: 'back at dusk' },
  ]);
  expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('');
});

test("typed text survives a teammate's change, which is pointed out, and closing the sheet", async () => {
  const job = await openJob(2);
  await openFirst(job, job.park);
  await press('Interrupt');
  await steady();
  type(REASON, 'gusts');
  type(NOTE, 'half done');

  await job.mark(job.lee, job.parcels[0], 'in_progress');
  await poll(job, job.park);
  expect(screen.getByText('Updated by another member – review and retry')).toBeTruthy();
  expect(screen.getByLabelText(REASON)).toHaveDisplayValue('gusts');

  await press('Close');
  await openRow('A-2');
  expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('');
  await press('Close');
  await openRow('A-1');
  expect(screen.getByTestId('sheet-note')).toHaveTextContent(/half done/);
  await press('Interrupt');
  expect(screen.getByLabelText(REASON)).toHaveDisplayValue('gusts');
});

test('a conflict appears on the sheet with my text, and Retry applies it on top of theirs', async () => {
  const job = await openJob(1);
  await openFirst(job, job.park);
  await job.mark(job.lee, job.parcels[0], 'in_progress');
  type(NOTE, 'by hand');
  await press('Complete');
  await endHold(job);

  expect(await screen.findByTestId('review-card')).toHaveTextContent(
    /Updated by another member – review and retry.*You, .*Completed.*by hand.*Lee, .*In progress/,
  );
  expect(sheetStatus().getByText('In progress')).toBeTruthy();
  await steady();
  await press('Retry');
  await steady();
  expect((await loggedChanges(job)).at(-1)).toMatchObject({
    toStatus: 'completed',
    userName: 'Park',
    note: 'by hand',
  });
  expect(screen.queryByText(/Updated by another member/)).toBeNull();
});

test('a phone that cannot save says so, shows no success and keeps the note', async () => {
  const job = await openJob(1);
  await openFirst(job, job.park);
  job.park.phone.disk.fill();
  type(NOTE, 'x'.repeat(1000));
  await press('Complete');
  expect(await screen.findByText(/This phone could not save it/)).toBeTruthy();
  expect(sheetStatus().getByText('Pending')).toBeTruthy();
  expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('x'.repeat(1000));
});
