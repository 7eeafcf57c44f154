import type { OtherTabs } from './app-services';

// Browsers pass a write on to the other tabs within a few milliseconds.
const LAG_MS = 100;

/** Storage events need no HTTPS, unlike `navigator.locks`. */
export function findOtherTabs(): OtherTabs | null {
  let isBeingLeft = false;
  document.addEventListener('visibilitychange', () => {
    isBeingLeft = document.visibilityState === 'hidden';
    setTimeout(() => (isBeingLeft = false));
  });

  return {
    watch(onWritten) {
      let timer: number | undefined;
      // A bulk change brings thousands of events.
      window.addEventListener('storage', () => {
        timer ??= window.setTimeout(() => {
          timer = undefined;
          onWritten();
        }, LAG_MS / 2);
      });
      // A tab that the browser froze has missed them.
      document.addEventListener(
        'visibilitychange',
        () => document.visibilityState === 'visible' && onWritten(),
      );
    },

    // A tab that is being left may get no later turn, and its user cannot have acted in another one yet.
    catchUp: () => (isBeingLeft ? Promise.resolve() : new Promise((resolve) => setTimeout(resolve, LAG_MS))),
  };
}
