import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { SETTLE_MS } from '@/components/parcels/Settling';
import { pullParcels } from '@/store/parcels';
import { pass, renderApp, settle, type } from './render-app';

/** Waits until buttons that have just appeared take touches. */
export const steady = () => pass(SETTLE_MS + 50);

export async function openTab({ projectId }, person, tab) {
  await renderApp(person.phone, { name: 'Project', params: { projectId, screen: tab } });
  if (tab === 'Work') await layOutMap();
}

export async function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(await screen.findByTestId('parcel-map'), 'layout', { nativeEvent: { layout } });
  await settle();
}

export const mapView = () => screen.UNSAFE_getByType('MapView');

export async function tapMap({ lat, lng }) {
  fireEvent(mapView(), 'press', { nativeEvent: { coordinate: { latitude: lat, longitude: lng } } });
  await steady();
}

export async function openRow(title) {
  fireEvent.press(await screen.findByText(title));
  await steady();
}

/** The codes of all the list's parcels, drawn or not. */
export const listedCodes = () =>
  screen.UNSAFE_root.find((node) => node.props.testID === 'parcel-list').props.data.map(({ code }) => code);

export async function search(text) {
  type('Village, lot, grower, phone or code', text);
  await settle();
}

export const poll = ({ projectId }, { phone }) => act(() => phone.dispatch(pullParcels(projectId)));

export const sheetStatus = () => within(screen.getByTestId('sheet-status'));

/** Lets the time for Undo run out on every phone, so that what was held is sent. */
export async function endHold({ kim, park, lee }) {
  await act(async () => [kim, park, lee].forEach(({ phone }) => phone.runTimers()));
  await settle();
}

/** The project's entries of one action on the server, oldest first, once nothing is held for Undo. */
export async function loggedChanges(job, action = 'status_change') {
  await endHold(job);
  const { entries } = await job.kim.api.listHistory({ projectId: job.projectId, query: { action } });
  return entries.toReversed();
}
