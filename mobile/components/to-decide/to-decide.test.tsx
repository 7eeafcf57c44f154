import { act, fireEvent, screen } from '@testing-library/react-native';
import { pullParcels } from '@/store/parcels';
import { refreshProjects } from '@/store/projects';
import { requestReset } from '@/store/queue';
import { openJob } from '@/testing/open-job';
import { press, settle } from '@/testing/render-app';
import { endHold, steady } from '@/testing/work-screens';

const refuse = (job, parcel) =>
  expect(job.mark(job.park, parcel, 'completed', { aircraftId: 'T40-7' })).rejects.toThrow();

/** Park's completions arrive after the parcels went to Lee. */
async function handedOver(count) {
  const job = await openJob(count);
  await job.assign(job.parcels, job.lee);
  for (const parcel of job.parcels) await refuse(job, parcel);
  return job;
}

async function decide(name) {
  await screen.findByRole('button', { name });
  await steady();
  await press(name);
}

it("is counted on Home, and accepts all with the pilot's name and aircraft", async () => {
  const job = await handedOver(3);
  await job.show(job.kim);
  await press('3 to decide');
  await press('Accept all 3');
  await press('Accept');
  expect(await job.stored()).toMatchObject(
    Array(3).fill({ completedBy: job.park.user.id, aircraftId: 'T40-7' }),
  );
  expect(await screen.findByText(/^Nothing to decide/)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(screen.queryByText(/^\d+ to decide/)).toBeNull();
});

it.each([
  ['completed', /^Lee completed it too, so it may have been sprayed twice/],
  ['excluded', /^It is excluded: “beehives”/],
  ['removed', /^It is no longer in the project/],
])('warns of a parcel that was %s meanwhile, and can still accept', async (fate, warning) => {
  const job = await openJob(1);
  const [parcel] = job.parcels;
  if (fate === 'removed') await job.kim.api.removeParcel({ projectId: job.projectId, parcelId: parcel.id });
  else await job.mark(job.lee, parcel, fate, { reason: 'beehives' });
  await refuse(job, parcel);
  await job.show(job.kim, 'ToDecide');
  expect(await screen.findByText(warning)).toBeOnTheScreen();
  await decide('Accept, A-1');
  expect(await job.stored()).toMatchObject([{ status: 'completed', completedBy: job.park.user.id }]);
});

it('dismisses one on a double tap, and takes the dismissal back', async () => {
  const job = await handedOver(2);
  const counts = async () =>
    Object.values(await job.kim.api.listDecisions({ projectId: job.projectId })).map(({ length }) => length);
  await job.show(job.kim, 'ToDecide');
  await decide('Dismiss, A-2');
  await screen.findByLabelText('Dismissed 1');
  fireEvent.press(screen.getByLabelText('Dismiss, A-1'));
  await settle();
  expect(await counts()).toEqual([1, 1]);

  await press('Dismissed 1', 'radio');
  await decide('Take back, A-2');
  expect(await counts()).toEqual([2, 0]);
});

it('grants a request for a reset', async () => {
  const job = await openJob(1);
  const { projectId, park, parcels } = job;
  await job.mark(park, parcels[0], 'completed');
  await act(async () => {
    await park.phone.dispatch(refreshProjects());
    await park.phone.dispatch(pullParcels(projectId));
    await park.phone.dispatch(requestReset({ projectId, parcelIds: [parcels[0].id], note: 'wrong paddy' }));
  });
  await endHold(job);
  await job.show(job.kim, 'ToDecide');
  expect(await screen.findByTestId('decision')).toHaveTextContent(/Park asks to reset it.*wrong paddy/);
  await decide('Accept, A-1');
  expect(await job.stored()).toMatchObject([{ status: 'pending', completedBy: null }]);
});
