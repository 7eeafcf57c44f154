import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { settle } from './render-app';

const listeners = new Set();

AppState.addEventListener.mockImplementation((event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

beforeEach(() => void (AppState.currentState = 'active'));

export async function putAppIn(state) {
  await act(async () => {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  });
  await settle();
}
