import { addDays, koreanDay } from '@pestwork/core';
import { act, screen } from '@testing-library/react-native';
import { DateField } from '@/components/common/DateField';
import { phoneFiles } from '@/testing/fake-files';
import { openJob } from '@/testing/open-job';
import { press, settle, type } from '@/testing/render-app';

jest.mock('expo-file-system', () => require('@/testing/fake-files').fileSystem);
jest.mock('expo-sharing', () => require('@/testing/fake-files').sharing);

const OUTDATED = /^The work has changed/;

const sharedFiles = () => phoneFiles.shared.map(({ bytes }) => JSON.parse(Buffer.from(bytes).toString()));
const generate = () => press('Generate report');
const shownTotal = () => screen.getByTestId('report-total');

/** Three parcels, the first completed, and the form filled in. */
async function openReport(prepare?) {
  const job = await openJob(3);
  const complete = (at, details?) => job.mark(job.park, job.parcels[at], 'completed', details);
  await complete(0);
  await prepare?.(job);
  await job.show(job.kim, 'Report');
  await screen.findByLabelText('Pesticide');
  type('Operator registration number', '2027-12');
  type('Aircraft ID', 'T40-1');
  type('Pesticide', 'Tricyclazole');
  type('Dose (L/ha)', '8');
  const filed = async () => (await job.kim.api.listReports({ projectId: job.projectId })).reports;
  return { ...job, complete, filed };
}

test('work that arrives while Report is open is shown before it is filed', async () => {
  const job = await openReport();
  await job.complete(1, { aircraftId: 'T40-2' });
  await generate();
  expect(screen.getByText(OUTDATED)).toBeOnTheScreen();
  expect(shownTotal()).toHaveTextContent('2,000 m²');
  expect(await job.filed()).toEqual([]);

  await generate();
  expect(sharedFiles()).toMatchObject([{ totalAreaM2: 2000, aircraftFlown: 'T40-1, T40-2' }]);
});

test('after a failed download the same report comes, until more work arrives', async () => {
  const job = await openReport();
  job.backend.faults.fail('offline', { only: 'readReportFile', times: 2 });
  await generate();
  await generate();
  expect(await job.filed()).toHaveLength(1);

  await job.complete(1);
  await generate();
  expect(screen.getByText(OUTDATED)).toBeOnTheScreen();
  expect(shownTotal()).toHaveTextContent('2,000 m²');
  await generate();
  expect(sharedFiles()).toMatchObject([{ totalAreaM2: 2000 }]);
});

test('a lost reply makes one report, equal to the summary shown', async () => {
  const job = await openReport();
  job.backend.faults.fail('lost_reply', { only: 'createReport' });
  await generate();
  await job.complete(1);
  expect(shownTotal()).toHaveTextContent('1,000 m²');
  await generate();
  expect(await job.filed()).toHaveLength(1);
  expect(sharedFiles()).toMatchObject([{ totalAreaM2: 1000 }]);
});

test('a full phone says so, and the same report is shared once there is room', async () => {
  const job = await openReport();
  phoneFiles.isFull = true;
  await generate();
  expect(screen.getByText(/^This phone could not save it/)).toBeOnTheScreen();
  phoneFiles.isFull = false;
  await generate();
  expect(sharedFiles()).toMatchObject(await job.filed());
});

test('a dose with a comma is refused, and Earlier reports shows a corrected one', async () => {
  const job = await openReport();
  await generate();
  for (const dose of ['0,800', '1,500']) {
    type('Dose (L/ha)', dose);
    await generate();
    expect(screen.getByText('The report needs: Dose (L/ha).')).toBeOnTheScreen();
  }
  type('Dose (L/ha)', '0.8');
  await generate();
  expect(await job.filed()).toHaveLength(2);
  expect(await screen.findByText('Tricyclazole · 0.8 L/ha · T40-1 · 2027-12')).toBeOnTheScreen();
  expect(screen.getByText('Tricyclazole · 8 L/ha · T40-1 · 2027-12')).toBeOnTheScreen();
});

test('the refusal of an empty period goes once the dates are corrected', async () => {
  await openReport();
  const today = koreanDay(Date.now());
  async function setDay(label, day) {
    const field = screen.UNSAFE_getAllByType(DateField).find(({ props }) => props.label === label);
    await act(() => field.props.onChange(day));
    await settle();
  }
  await setDay('From', addDays(today, -3));
  await setDay('To', addDays(today, -2));
  await screen.findByText('1 completed parcel is outside this period.');
  await generate();
  expect(screen.getByText('No parcel was completed in this period.')).toBeOnTheScreen();
  await setDay('To', today);
  expect(screen.queryByText('No parcel was completed in this period.')).toBeNull();
});

test('it warns of parcels reported as sprayed and not yet decided', async () => {
  await openReport(async (job) => {
    await job.assign([job.parcels[1]], job.lee);
    await expect(job.mark(job.park, job.parcels[1], 'completed')).rejects.toThrow();
  });
  expect(screen.getByText(/^1 parcel is reported as sprayed/)).toBeOnTheScreen();
  await press('Decide');
  await press('Back');
  expect(await screen.findByDisplayValue('Tricyclazole')).toBeOnTheScreen();
});
