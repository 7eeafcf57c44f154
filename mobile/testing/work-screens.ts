import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { SETTLE_MS } from '@/components/parcels/Settling';
import { pullParcels } from '@/store/parcels';
import { renderApp, settle } from './render-app';

/** Waits until buttons that have just appeared take touches. */
export const steady = () => act(() => new Promise((resolve) => setTimeout(resolve, SETTLE_MS + 50)));

export async function openTab({ projectId }, person, tab) {
  await renderApp(person.phone, { name: 'Project', params: { projectId, screen: tab } });
  if (tab === 'Work') await layOutMap();
}

export async function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(await screen.findByTestId('parcel-map'), 'layout', { nativeEvent: { layout } });
  await settle();
}

export async function openRow(code) {
  fireEvent.press(await screen.findByText(code));
  await steady();
}

export const poll = ({ projectId }, { phone }) => act(() => phone.dispatch(pullParcels(projectId)));

export const sheetStatus = () => within(screen.getByTestId('sheet-status'));

/** The project's status changes on the server, oldest first. */
export async function loggedChanges({ kim, projectId }) {
  const { entries } = await kim.api.listHistory({ projectId, query: { action: 'status_change' } });
  return entries.toReversed();
}
