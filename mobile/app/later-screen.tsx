import * as screens from './later-screens';

/** A phone has every screen in its one bundle. */
export const laterScreen = <Name extends keyof typeof screens>(name: Name) => screens[name];

export function usePrefetchedScreens() {}
