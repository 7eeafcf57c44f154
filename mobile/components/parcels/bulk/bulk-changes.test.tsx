import { screen } from '@testing-library/react-native';
import { openJob } from '@/testing/open-job';
import { press } from '@/testing/render-app';
import { endHold, listedCodes, loggedChanges, openTab, search, steady } from '@/testing/work-screens';

const village = (name, size) =>
  Array.from({ length: size }, (_, at) => ({ address: `새들면 ${name} ${at + 1}` }));

async function openList(details, who = 'park') {
  const job = await openJob(details);
  await openTab(job, job[who], 'Parcels');
  return job;
}

async function changeAll(action) {
  await press(/^Select all/);
  await press(action);
  await steady();
}

test('only the ticked parcels that the filter shows are changed, and they are named first', async () => {
  const job = await openList([...village('솔뫼리', 9), ...village('여울리', 6)]);
  await search('솔뫼리');
  await press('Select all 9');
  await search('여울리');
  await press('Select all 6');
  expect(screen.getByText('6 selected')).toBeTruthy();
  expect(screen.getByText(/^9 more hidden by the filter/)).toBeTruthy();

  await press('Complete');
  expect(screen.getByLabelText('Complete 6 parcels')).toHaveTextContent(/여울리1,2,3,4,5,6/);
  expect(screen.getByTestId('aircraft-reminder')).toBeTruthy();
  await steady();
  await press('Save');
  expect(await loggedChanges(job)).toHaveLength(6);
  expect(screen.getByText('6 parcels changed')).toBeTruthy();
});

test('searching a village and lot, Select all and Complete change that lot alone', async () => {
  const job = await openList([{ address: '솔뫼리 110' }, { code: 'C-110', address: '솔뫼리 55' }]);
  await search('솔뫼리 110');
  await changeAll('Complete');
  await press('Save');
  expect(await loggedChanges(job)).toMatchObject([{ parcelCode: 'A-1' }]);
});

test('cautions are named before a change, and Undo takes the whole change back', async () => {
  const job = await openList([...village('신리', 2), { address: '신리 7', caution: '벌통 20통' }]);
  await changeAll('Complete');
  expect(screen.getByTestId('caution')).toHaveTextContent(/벌통 20통신리7$/);
  await press('Save');
  expect(screen.getByText('Saved for 3 parcels')).toBeTruthy();
  await press(/^Undo/);
  expect(await loggedChanges(job)).toEqual([]);
  expect(screen.getAllByText('Pending')).toHaveLength(3);
  expect(screen.queryByText(/parcels changed/)).toBeNull();
});

test('the toast counts only what the server applied', async () => {
  const job = await openList(15);
  await job.mark(job.lee, job.parcels[3], 'excluded', { reason: 'bees' });
  await changeAll('Complete');
  await press('Save');
  expect(screen.queryByText(/parcels changed/)).toBeNull();
  await endHold(job);
  expect(screen.getByText('14 parcels changed, 1 refused')).toBeTruthy();
});

test('interrupting several takes one reason, and says which were skipped and why', async () => {
  const job = await openJob(5);
  await job.assign([job.parcels[4]], job.lee);
  await job.mark(job.park, job.parcels[0], 'in_progress');
  await job.mark(job.park, job.parcels[1], 'in_progress');
  await job.mark(job.kim, job.parcels[2], 'completed');
  await openTab(job, job.park, 'Parcels');

  await press('Select all 5');
  expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
  await press('Interrupt');
  await steady();
  await press(/Note the reason on 1 unstarted parcel/, 'checkbox');
  await press('Rain', 'radio');
  await press('Save');

  expect(await screen.findByLabelText('Saved for 2 parcels')).toHaveTextContent(
    /Skipped \(3\)Already completedA-3Not started yetA-4Assigned to another memberA-5/,
  );
  await steady();
  await press('Done');
  expect(screen.queryByText('5 selected')).toBeNull();
  expect((await loggedChanges(job)).slice(3)).toMatchObject([
    { parcelCode: 'A-1', toStatus: 'interrupted', reason: 'Rain' },
    { parcelCode: 'A-2', toStatus: 'interrupted', reason: 'Rain' },
  ]);
});

test('when wind stops a village, its unstarted parcels take the reason as a note and stay pending', async () => {
  const job = await openJob(village('신리', 3));
  await job.mark(job.park, job.parcels[0], 'in_progress');
  await openTab(job, job.park, 'Parcels');
  await changeAll('Interrupt');
  await press('Wind', 'radio');
  await press('Save');

  expect(await loggedChanges(job, 'note')).toMatchObject([
    { parcelCode: 'A-2', note: 'Wind' },
    { parcelCode: 'A-3', note: 'Wind' },
  ]);
  expect((await job.stored()).map(({ status }) => status).sort()).toEqual([
    'interrupted',
    'pending',
    'pending',
  ]);
});

test('the owner assigns the ticked parcels, and keeps seeing all of them', async () => {
  const job = await openList(3, 'kim');
  await press('Select A-1', 'checkbox');
  await press('Select A-3', 'checkbox');
  await press('Assign');
  await press(/Kim/);
  expect(await job.holders()).toEqual(['Kim', null, 'Kim']);
  expect(listedCodes()).toHaveLength(3);
});

test('the owner gathers two villages and takes them to Correct the record', async () => {
  await openList([...village('솔뫼리', 41), ...village('여울리', 18), ...village('신리', 2)], 'kim');
  for (const name of ['솔뫼리', '여울리']) {
    await search(name);
    await press(/^Select all/);
  }
  await press('Clear the search');
  await press('More actions');
  await press(/Correct the record/);
  expect(await screen.findByRole('button', { name: 'Record 59 parcels as sprayed' })).toBeTruthy();
});
