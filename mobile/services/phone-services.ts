import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { secrets } from '@/storage/secrets';
import { createHttpClient } from './api/http-client';
import { createHttpTransport } from './api/http-transport';
import { serverAddress } from './api/server-address';
import type { AppServices } from './app-services';
import { newId } from './new-id';
import { findOtherTabs } from './other-tabs';

const PAINT_MS = 100;
const HIDDEN_TAB_MS = 1500;

export function createPhoneServices(): AppServices {
  // Left alone, netinfo probes an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });

  return {
    connect: (credentials) => createHttpClient(createHttpTransport(serverAddress, credentials)),
    keyValue: AsyncStorage,
    secrets,
    otherTabs: findOtherTabs(),
    newId,
    now: () => Date.now(),
    steadyNow: () => performance.now(),
    random: Math.random,
    schedule(task, delayMs) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
    afterPaint: () =>
      new Promise((resolve) => {
        requestAnimationFrame(() => setTimeout(resolve, PAINT_MS));
        // A hidden tab gets no frames.
        setTimeout(resolve, HIDDEN_TAB_MS);
      }),
    watchWakes(listener) {
      const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected === false ? 'network_lost' : 'network_found'),
      );
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener('foreground');
        if (state === 'background') listener('background');
      });
      return () => {
        stopNetInfo();
        appState.remove();
      };
    },
  };
}
