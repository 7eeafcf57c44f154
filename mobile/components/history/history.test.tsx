import { FlashList } from '@shopify/flash-list';
import { act, screen, within } from '@testing-library/react-native';
import { createInMemoryBackend } from '@/services/api/in-memory';
import { createProject, press, renderApp, settle, signUp } from '@/testing/render-app';

const PADDY = { code: '4715034021102140003', areaM2: 3000, lat: 35.78, lng: 126.8 };

const noteOf = (note) => ({
  actionId: note.replaceAll(' ', '-'),
  note,
  clientTime: new Date().toISOString(),
});

/** Unlike `waitFor`, this stays within `act`, where the list can finish laying itself out. */
async function settleUntil(holds) {
  while (!holds()) await settle();
}

async function openHistory(prepare) {
  const backend = createInMemoryBackend();
  const [owner, pilot] = [await signUp(backend, 'Kim'), await signUp(backend, 'Lee')];
  const { id: projectId } = await createProject(owner, {}, [pilot]);
  await prepare({ backend, owner, pilot, projectId });
  await renderApp(owner.phone, { name: 'Project', params: { projectId, screen: 'History' } });
  await settleUntil(() => !screen.queryByLabelText('Loading'));
}

test('entries name who did what, also after that account is deleted', async () => {
  await openHistory(async ({ backend, owner, pilot, projectId }) => {
    const paddies = ['A-1', 'A-2'].map((code) => ({ code, areaM2: 3000, lat: 35.78, lng: 126.8 }));
    const parcelIds = backend.seedParcels(projectId, paddies).map(({ id }) => id);
    await owner.api.assignParcels({ projectId, body: { parcelIds, assigneeId: owner.user.id } });
    await pilot.api.deleteAccount({});
  });
  expect(screen.getByText('2 parcels → Kim')).toBeOnTheScreen();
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
  expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();
  faults.clear();
  await press('Retry');
  await settleUntil(() => screen.queryByText('Project created'));
  expect(screen.getByText('Project created')).toBeOnTheScreen();
});

test('notes, corrections and a deleted assignee are told in words, under the title of their parcel', async () => {
  await openHistory(async ({ backend, owner, pilot, projectId }) => {
    const [{ id, version }] = backend.seedParcels(projectId, [{ ...PADDY, address: '새들면 들녘리 214-3' }]);
    await owner.api.assignParcels({ projectId, body: { parcelIds: [id], assigneeId: pilot.user.id } });
    await pilot.api.addNote({ parcelId: id, body: noteOf('Gate is locked') });
    const sprayed = {
      status: 'completed',
      completedBy: owner.user.id,
      completedAt: new Date().toISOString(),
    };
    await owner.api.correctRecord({
      projectId,
      body: { requestId: 'r', reason: 'Phone died', parcels: [{ id, version }], ...sprayed },
    });
    await pilot.api.deleteAccount({});
  });
  const cardOf = (title) =>
    screen
      .getAllByTestId('history-entry')
      .find((card) => within(card).queryByText(`들녘리 214-3 · ${title}`));
  expect(cardOf('Record corrected')).toHaveTextContent(
    /^Kim.*Pending →.*Completed.*Sprayed by Kim.*Reason: Phone died/,
  );
  expect(cardOf('Note')).toHaveTextContent(/^Deleted account.*Gate is locked/);
  expect(cardOf('Assignment changed')).toHaveTextContent(/^Kim.*Deleted account$/);
});

test('new entries still appear after older pages were read', async () => {
  let addNote;
  await openHistory(async ({ backend, pilot, projectId }) => {
    const [{ id }] = backend.seedParcels(projectId, [PADDY]);
    addNote = (text) => pilot.api.addNote({ parcelId: id, body: noteOf(text) });
    for (let number = 1; number <= 60; number++) await addNote(`Note ${number}`);
  });
  const list = () => screen.UNSAFE_getByType(FlashList).props;
  async function fire(event) {
    const { data } = list();
    await act(list()[event]);
    await settleUntil(() => list().data !== data);
  }
  await fire('onEndReached');
  expect(list().data.at(-1).action).toBe('create_project');

  await addNote('Note 61');
  await fire('onRefresh');
  expect(screen.getByText('Note 61')).toBeOnTheScreen();
  expect(list().data.filter(({ action }) => action === 'note')).toHaveLength(61);
});
