import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '@/services/app-services';
import { accountClosed, type StoreContext } from './context';
import { linkSlice } from './link';
import { parcelsSlice } from './parcels';
import { preferencesSlice } from './preferences';
import { projectsSlice } from './projects';
import { queueSlice } from './queue';
import { serverApi } from './server';
import { sessionSlice } from './session';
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
  const context: StoreContext = { services, account: null };
  return configureStore({
    reducer,
    // The development checks walk the whole state on every action, which is too slow with 5,000 parcels.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: context }, immutableCheck: false, serializableCheck: false }).concat(
        serverApi.middleware,
      ),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
