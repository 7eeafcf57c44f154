import { screen, within } from '@testing-library/react-native';
import { createInMemoryBackend } from '@/services/api/in-memory';
import { createProject, press, renderApp, signUp } from '@/testing/render-app';

async function openHistory(prepare) {
  const backend = createInMemoryBackend();
  const [owner, pilot] = [await signUp(backend, 'Kim'), await signUp(backend, 'Lee')];
  const { id: projectId } = await createProject(owner, {}, [pilot]);
  await prepare({ backend, owner, pilot, projectId });
  await renderApp(owner.phone, { name: 'Project', params: { projectId, screen: 'History' } });
}

test('entries name who did what, also after that account is deleted', async () => {
  await openHistory(async ({ backend, owner, pilot, projectId }) => {
    const paddies = ['A-1', 'A-2'].map((code) => ({ code, areaM2: 3000, lat: 35.78, lng: 126.8 }));
    const parcelIds = backend.seedParcels(projectId, paddies).map(({ id }) => id);
    await owner.api.assignParcels({ projectId, body: { parcelIds, assigneeId: owner.user.id } });
    await pilot.api.deleteAccount({});
  });
  expect(await screen.findByText('2 parcels → Kim')).toBeOnTheScreen();
  const cards = screen.getAllByTestId('history-entry').map((card) => within(card));
  expect(
    cards.find((card) => card.queryByText('Joined the project')).getByText('Deleted account'),
  ).toBeOnTheScreen();
});

test('a history that cannot be loaded says why, and loads on Retry', async () => {
  let faults;
  await openHistory(({ backend }) =>
    (faults = backend.faults).fail('server_fault', { only: 'listHistory', times: Infinity }),
  );
  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  faults.clear();
  await press('Retry');
  expect(await screen.findByText('Project created')).toBeOnTheScreen();
});
