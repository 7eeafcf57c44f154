import { koreanDay } from '@pestwork/core';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Launcher } from '@/app/Launcher';
import { Providers } from '@/app/Providers';
import { RootNavigator } from '@/app/root-navigator';
import { pullParcels } from '@/store/parcels';
import { refreshProject, refreshProjects } from '@/store/projects';
import { recordStatus } from '@/store/queue';
import { serverApi } from '@/store/server';
import { saveProfile } from '@/store/profile';
import { signIn } from '@/store/session';
import { TestPhone } from './test-phone';

export const PASSWORD = 'paddy-field-7';

// Time passes only when a test says so, however busy the machine is.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

// Long enough for a poll.
configure({ asyncUtilTimeout: 10_000 });

const shown = [];

// Cached replies are otherwise kept on a one-minute timer, which holds Jest open.
afterEach(() => {
  cleanup();
  for (const { phone, store } of shown.splice(0)) {
    store.dispatch(serverApi.util.resetApiState());
    phone.kill();
  }
});

/** Someone with an account and a phone that is signed in to it. `api` calls the backend as them. */
export async function signUp(backend, displayName, email = `${displayName.toLowerCase()}@example.com`) {
  const phone = new TestPhone({ connect: backend.connect });
  await phone.launch();
  await phone.dispatch(signIn({ email, password: PASSWORD, createAccount: true }));
  await phone.dispatch(saveProfile({ displayName }));
  const { token, user } = await backend
    .connect({ token: null })
    .signIn({ body: { email, password: PASSWORD } });
  return { phone, user, api: backend.connect({ token }) };
}

/** A joint project that runs today, unless `fields` say otherwise. */
export async function createProject(owner, fields = {}, members = []) {
  const today = koreanDay(Date.now());
  const body = { name: 'Rice field spray', type: 'joint', startDate: today, endDate: today, ...fields };
  const { project } = await owner.api.createProject({ body });
  for (const member of members) {
    const { invitation } = await owner.api.invite({ projectId: project.id, body: {} });
    await member.api.joinProject({ body: { code: invitation.code } });
  }
  return project;
}

export async function pass(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

const FRAME_MS = 16;

/** Lets promises that are already under way finish, and renders the result. */
export const settle = () => pass(FRAME_MS);

/** Starts the whole app on this phone, with these routes stacked on the projects list. */
export async function renderApp(phone, ...routes) {
  await phone.launch();
  shown.push({ phone, store: phone.store });
  await settle();
  render(
    <Providers
      store={phone.store}
      initialState={{ routes: routes[0]?.name === 'Projects' ? routes : [{ name: 'Projects' }, ...routes] }}
    >
      <Launcher>
        <RootNavigator />
      </Launcher>
    </Providers>,
  );
  await settle();
}

/** Renders one part inside the app's providers, with no navigator around it. */
export async function renderPart(part, phone = new TestPhone({})) {
  const store = phone.store ?? phone.boot();
  shown.push({ phone, store });
  render(<Providers store={store}>{part}</Providers>);
  await settle();
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Gives the project two equal parcels, then loses the connection and completes one on this person's phone. */
export async function completeOneOffline(backend, { phone }, projectId) {
  const paddies = ['A-1', 'A-2'].map((code) => ({ code, areaM2: 3000, lat: 35.78, lng: 126.8 }));
  const [parcel] = backend.seedParcels(projectId, paddies);
  await phone.dispatch(refreshProjects());
  await phone.dispatch(refreshProject(projectId));
  await phone.dispatch(pullParcels(projectId));
  backend.faults.fail('offline', { times: Infinity });
  await phone.dispatch(
    recordStatus({ projectId, parcelIds: [parcel.id], status: 'completed', source: 'sheet' }),
  );
}
