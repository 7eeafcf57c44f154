import { fireEvent, screen } from '@testing-library/react-native';
import { openJob } from '@/testing/open-job';
import { press, settle, type } from '@/testing/render-app';
import { loggedChanges, openRow, openTab, poll, sheetStatus, steady } from '@/testing/work-screens';

jest.mock('expo-location', () => jest.requireActual('@/testing/fake-location').expoLocation);

const NOTE = 'Add a note (optional)';
const REASON = 'Reason for interrupting';
const ACTIONS = ['Start', 'Complete', 'Interrupt', 'Exclude', 'Reset to pending'];

const offered = () => ACTIONS.filter((name) => screen.queryByRole('button', { name, disabled: false }));

async function openFirst(job, person) {
  await openTab(job, person, 'Parcels');
  await openRow('A-1');
}

test.each([
  ['park', [], ['Start', 'Complete', 'Interrupt', 'Exclude'], /asks for a reason/],
  ['park', ['in_progress'], ['Complete', 'Interrupt'], /Only a pending parcel can be excluded/],
  ['park', ['in_progress', 'interrupted'], ['Start', 'Complete'], /Already interrupted/],
  ['park', ['completed'], [], /Only the owner can reset/],
  ['kim', ['excluded'], ['Reset to pending'], /Reset this parcel/],
  ['lee', [], [], /Only its assignee or the owner/],
])("%s is offered the legal actions on Park's parcel after %j", async (who, path, actions, why) => {
  const job = await openJob(1);
  await job.assign(job.parcels, job.park);
  let [parcel] = job.parcels;
  for (const status of path) ({ parcel } = await job.mark(job.park, parcel, status, { reason: 'wind' }));
  await openFirst(job, job[who]);
  expect(offered()).toEqual(actions);
  expect(screen.getByText(why)).toBeTruthy();
});

test('a double tap records once, and its second half cannot land on another action', async () => {
  const job = await openJob(1);
  await openTab(job, job.kim, 'Parcels');
  fireEvent.press(await screen.findByText('A-1'));
  await press('Complete');
  expect(await loggedChanges(job)).toEqual([]);

  await steady();
  const complete = screen.getByRole('button', { name: 'Complete' });
  fireEvent.press(complete);
  fireEvent.press(complete);
  await settle();
  await press('Reset to pending');
  await steady();
  expect(await loggedChanges(job)).toMatchObject([{ toStatus: 'completed' }]);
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
  expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('half done');
});

test('a conflict appears on the sheet with my text, and Retry applies it on top of theirs', async () => {
  const job = await openJob(1);
  await openFirst(job, job.park);
  await job.mark(job.lee, job.parcels[0], 'in_progress');
  type(NOTE, 'by hand');
  await press('Complete');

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
