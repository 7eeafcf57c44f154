import { fireEvent, screen } from '@testing-library/react-native';
import { listFile } from '@/services/api/in-memory/workbooks';
import { phoneFiles } from '@/testing/fake-files';
import { openJob } from '@/testing/open-job';
import { press } from '@/testing/render-app';

jest.mock('expo-document-picker', () => require('@/testing/fake-files').documentPicker);
jest.mock('expo-file-system', () => require('@/testing/fake-files').fileSystem);
jest.mock('expo-sharing', () => require('@/testing/fake-files').sharing);

const rowsOf = (...areas) =>
  areas.map((area, at) => ({
    code: `A-${at + 1}`,
    address: `새들면 들녘리 ${at + 1}`,
    area,
    lat: 36,
    lng: 127 + at / 1000,
  }));

async function choose(unit, rows) {
  phoneFiles.picked = listFile({ unit, rows }).part;
  await press('Choose a file');
  await press('Next');
}

const chosenUnits = () => screen.queryAllByRole('radio', { checked: true });

test('the unit is asked for with nothing chosen, and the choice stays with that list alone', async () => {
  const job = await openJob(0);
  await job.show(job.kim, 'Import');
  await choose(null, rowsOf(600, 900, 0));
  expect(chosenUnits()).toEqual([]);
  await press('Next');
  expect(screen.getByText('Check before going on: Area.')).toBeOnTheScreen();

  await press('Pyeong', 'radio');
  fireEvent.press(screen.getByText('Back'));
  await press('Next');
  await press('Next');
  expect(await screen.findByText('Total 4,958.7 m² · 1,500 pyeong')).toBeOnTheScreen();
  expect(screen.getByText('It must be greater than 0.')).toBeOnTheScreen();
  expect(await job.stored()).toEqual([]);
  await press('Import valid rows');
  expect(await screen.findByText('2 parcels imported')).toBeOnTheScreen();

  await job.show(job.kim, 'Import');
  await choose(null, rowsOf(600, 900, 750));
  await press('Next');
  await press('Import valid rows');
  expect((await job.stored()).map(({ areaM2 }) => areaM2)).toEqual([1983.48, 2975.22, 2479.35]);

  await press('Import another file');
  await choose(null, rowsOf(3000, 4000, 5000));
  expect(chosenUnits()).toEqual([]);
});

test('Check shows old and new values, and a save that fails can be repeated', async () => {
  const job = await openJob([{ address: '새들면 들녘리 11' }]);
  await job.show(job.kim, 'Import');
  await choose('m2', rowsOf(1200));
  await press('Next');
  expect(await screen.findByText('Row 2 · 들녘리 11')).toBeOnTheScreen();
  expect(screen.getByText('Address: 새들면 들녘리 11 → 새들면 들녘리 1')).toBeOnTheScreen();
  expect(screen.getByText('Area: 1,000 m² → 1,200 m²')).toBeOnTheScreen();

  job.backend.faults.fail('lost_reply', { only: 'importParcels' });
  await press('Import valid rows');
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  await press('Import valid rows');
  expect(await screen.findByText('1 parcel imported')).toBeOnTheScreen();
  expect(await job.stored()).toMatchObject([{ areaM2: 1200 }]);
});

test('a cancelled picker changes nothing, another kind of file is named, and the template is shared', async () => {
  const job = await openJob(0);
  await job.show(job.kim, 'Import');
  await press('Choose a file');
  expect(screen.getByLabelText('Step 1 of 5: File')).toBeOnTheScreen();

  phoneFiles.picked = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg' };
  await press('Choose a file');
  expect(screen.getByText(/not an \.xlsx file/)).toBeOnTheScreen();

  await press('Get a blank template');
  expect(phoneFiles.shared).toMatchObject([{ uri: 'file:///cache/parcels.xlsx' }]);
});
