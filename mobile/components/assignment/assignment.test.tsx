import { act, screen } from '@testing-library/react-native';
import { pullParcels } from '@/store/parcels';
import { openJob } from '@/testing/open-job';
import { press, type } from '@/testing/render-app';

it("hands one member's unfinished parcels to another, and can undo it", async () => {
  const job = await openJob(4);
  await job.assign(job.parcels.slice(0, 3), job.park);
  await job.mark(job.park, job.parcels[0], 'completed');
  await job.show(job.kim);
  await press("Hand over Park's unfinished parcels");
  await press(/^Lee/);
  expect(await job.holders()).toEqual(['Park', 'Lee', 'Lee', null]);
  expect(screen.getByText('2 parcels assigned to Lee')).toBeOnTheScreen();
  await press('Undo');
  expect(await job.holders()).toEqual(['Park', 'Park', 'Park', null]);
});

it('keeps the picker open, with the reason, when an assignment fails', async () => {
  const job = await openJob(2);
  await job.show(job.kim);
  await press('Assign');
  await press('Give them all to one member');
  job.backend.faults.fail('offline', { only: 'assignShares' });
  await press(/^Park/);
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  await press(/^Park/);
  expect(await job.holders()).toEqual(['Park', 'Park']);
});

describe('Split evenly', () => {
  async function preview() {
    await press('Show on the map');
    await screen.findByRole('button', { name: 'Assign these shares' });
  }

  it('assigns neighbouring groups to the chosen members, only on confirmation', async () => {
    const job = await openJob(4);
    await job.show(job.kim, 'Split');
    await press(/^Kim/, 'checkbox');
    await preview();
    expect(screen.getAllByText('2 parcels · 2,000 m²')).toHaveLength(2);
    expect(await job.holders()).toEqual([null, null, null, null]);
    await press('Assign these shares');
    expect(await job.holders()).toEqual(['Park', 'Park', 'Lee', 'Lee']);
  });

  it('leaves members where they already work when everything is split again', async () => {
    const job = await openJob(6);
    await job.assign(job.parcels.slice(0, 5), job.lee);
    await job.assign(job.parcels.slice(5), job.park);
    await job.show(job.kim, 'Split');
    await press(/^Kim/, 'checkbox');
    await preview();
    expect(screen.getByText('2 parcels move from one member to another.')).toBeOnTheScreen();
    await press('Assign these shares');
    expect(await job.holders()).toEqual(['Lee', 'Lee', 'Lee', 'Park', 'Park', 'Park']);
  });

  it('skips a parcel that was started while the owner looked at the plan', async () => {
    const job = await openJob(3);
    await job.show(job.kim, 'Split');
    await preview();
    await job.mark(job.lee, job.parcels[0], 'in_progress');
    await act(() => job.kim.phone.dispatch(pullParcels(job.projectId)));
    await press('Assign these shares');
    expect(await job.holders()).toEqual([null, 'Park', 'Lee']);
    expect(screen.getByText(/1 changed meanwhile/)).toBeOnTheScreen();
  });

  it('says so when the filter leaves nothing to split', async () => {
    const job = await openJob(3);
    await job.show(job.kim, 'Split');
    type('Only a village or code', 'elsewhere');
    expect(screen.getByText('There is no such parcel to split.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show on the map' })).toBeDisabled();
  });
});
