import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { secrets } from '@/storage/secrets';
import type { Credentials } from './api/api-client';
import { createHttpClient } from './api/http-client';
import { createHttpTransport } from './api/http-transport';
import { serverAddress } from './api/server-address';
import type { AppServices } from './app-services';
import { newId } from './new-id';

export function createPhoneServices(): AppServices {
  // Left alone, netinfo probes an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  const openTransport = (credentials: Credentials) => createHttpTransport(serverAddress, credentials);

  return {
    openTransport,
    connect: (credentials) => createHttpClient(openTransport(credentials)),
    keyValue: AsyncStorage,
    secrets,
    newId,
    now: () => Date.now(),
    random: Math.random,
    schedule(task, delayMs) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
    afterPaint: (task) => requestAnimationFrame(() => setTimeout(task)),
    watchWakes(listener) {
      const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected === false ? 'network_lost' : 'network_found'),
      );
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener('foreground');
      });
      return () => {
        stopNetInfo();
        appState.remove();
      };
    },
  };
}
