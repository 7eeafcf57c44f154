import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPhoneServices } from '@/services/phone-services';
import { HOLD_MS } from '@/store/holds';
import { putAppIn } from '@/testing/fake-app-state';
import { deviceStores } from '@/testing/fake-stores';
import { openJob } from '@/testing/open-job';
import { pass, PASSWORD, press, renderApp, settle, type } from '@/testing/render-app';
import { TestPhone } from '@/testing/test-phone';
import { openRow, openTab } from '@/testing/work-screens';

jest.mock('@react-native-async-storage/async-storage', () => require('@/testing/fake-stores').asyncStorage);
jest.mock('expo-secure-store', () => require('@/testing/fake-stores').secureStore);

const networkListeners = new Set();
NetInfo.addEventListener.mockImplementation((listener) => {
  networkListeners.add(listener);
  return () => networkListeners.delete(listener);
});

async function hintNetwork(isConnected) {
  await act(async () => networkListeners.forEach((listener) => listener({ isConnected })));
  await settle();
}

/** The app's own adapters for storage, the secure store, network hints and the background. Timers never run. */
function devicePhone({ connect }) {
  const { keyValue, secrets, watchWakes } = createPhoneServices();
  const phone = new TestPhone({
    ...{ connect, keyValue, secrets },
    watchWakes(listener) {
      const { life } = phone;
      return watchWakes((wake) => life.alive && listener(wake));
    },
  });
  return phone;
}

async function signIn() {
  type('E-mail', 'park@example.com');
  type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByText('Hello, Park');
}

let job, phone;

beforeEach(async () => {
  deviceStores.wipe();
  job = await openJob(2);
  phone = devicePhone(job.backend);
  await renderApp(phone);
  await signIn();
});

async function restart(tab) {
  screen.unmount();
  deviceStores.restart();
  await (tab ? openTab(job, { phone }, tab) : renderApp(phone));
}

async function complete(code) {
  await openRow(code);
  await press('Complete');
}

async function completeOffline() {
  await restart('Parcels');
  job.backend.faults.fail('offline', { times: Infinity });
  await hintNetwork(false);
  await complete('A-1');
  await pass(HOLD_MS);
  await act(async () => phone.runTimers());
}

const statuses = async () =>
  Object.fromEntries((await job.stored()).map(({ code, status }) => [code, status]));

test('the sign-in survives a restart, in the secure store and nowhere else', async () => {
  await restart();
  expect(screen.getByText('Hello, Park')).toBeOnTheScreen();
  const [{ token }] = [...deviceStores.secrets.values()].map((text) => JSON.parse(text));
  expect(JSON.stringify([...deviceStores.disk])).not.toContain(token);
});

test('a change made offline survives a restart, and goes on a hint that the network is back', async () => {
  await completeOffline();
  await restart();
  expect(await screen.findByText('Offline – 1 change pending')).toBeOnTheScreen();

  job.backend.faults.clear();
  await hintNetwork(true);
  expect(await statuses()).toEqual({ 'A-1': 'completed', 'A-2': 'pending' });
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toMatch(/\/health$/);
});

test('going to the background sends a change that is held for Undo', async () => {
  await restart('Parcels');
  await complete('A-1');
  expect(await statuses()).toMatchObject({ 'A-1': 'pending' });
  await putAppIn('background');
  expect(await statuses()).toMatchObject({ 'A-1': 'completed' });
});

test('a secure store that cannot be read leads to Sign-in, with the queue kept', async () => {
  await completeOffline();
  deviceStores.undecryptable = new Set(deviceStores.secrets.keys());
  job.backend.faults.clear();
  await restart();
  expect(await statuses()).toMatchObject({ 'A-1': 'pending' });
  await signIn();
  await settle();
  expect(await statuses()).toMatchObject({ 'A-1': 'completed' });
});

test('a full phone still sends what it saved, and does not show a new change as saved', async () => {
  await completeOffline();
  await restart('Parcels');
  deviceStores.isFull = true;
  job.backend.faults.clear();
  await hintNetwork(true);
  expect(await statuses()).toMatchObject({ 'A-1': 'completed' });

  await complete('A-2');
  expect(screen.getByTestId('sheet-status')).toHaveTextContent(/Pending/);
  await putAppIn('background');
  expect(await statuses()).toMatchObject({ 'A-2': 'pending' });
});

test("the system's pickers set a project's type and last day", async () => {
  await press('New project');
  type('Name', 'Soybean');

  // Each gives the chosen day with a time of day in the phone's own zone.
  const lateEvening = new Date(2090, 6, 16, 23, 30);
  if (Platform.OS === 'ios') {
    await press(/^Type/);
    fireEvent(screen.UNSAFE_getByType('RNCPicker'), 'change', { nativeEvent: { newValue: 1, newIndex: 1 } });
    await press('Done');
    await press(/^End date/);
    await act(async () => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, lateEvening));
    await press('Done');
  } else {
    fireEvent(screen.getByLabelText('Type'), 'select', { nativeEvent: { position: 1 } });
    await press(/^End date/);
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, lateEvening));
  }
  await press('Create project');
  const { projects } = await job.park.api.listProjects({});
  expect(projects[0]).toMatchObject({ name: 'Soybean', type: 'individual', endDate: '2090-07-16' });
});
