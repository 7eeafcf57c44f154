import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { AppServices } from '@/services/app-services';
import { inBackground, type StoreContext } from './context';
import { serverApi } from './server';
import { launch } from './session';
import { linkSlice } from './slices/link';
import { parcelsSlice } from './slices/parcels';
import { preferencesSlice } from './slices/preferences';
import { projectsSlice } from './slices/projects';
import { queueSlice } from './slices/queue';
import { accountClosed, sessionSlice } from './slices/session';
import { workViewSlice } from './work-view';

const slices = combineSlices(
  sessionSlice,
  preferencesSlice,
  linkSlice,
  projectsSlice,
  parcelsSlice,
  queueSlice,
  workViewSlice,
  serverApi,
);

export type RootState = ReturnType<typeof slices>;

/** Every slice starts afresh at sign-out, so that a new one cannot leak into the next account. */
function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !accountClosed.match(action)) return slices(state, action);
  const fresh = slices(undefined, action);
  return { ...fresh, preferences: { ...fresh.preferences, language: state.preferences.language } };
}

export function createAppStore(services: AppServices) {
  const context: StoreContext = { services, account: null, sessionTurn: pLimit(1) };
  const store = configureStore({
    reducer,
    // The development checks walk the whole state on every action, which is too slow with 5,000 parcels.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: context }, immutableCheck: false, serializableCheck: false }).concat(
        serverApi.middleware,
      ),
  });
  services.otherTabs?.watch(() => inBackground(store.dispatch(launch())));
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
