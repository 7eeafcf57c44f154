import * as screens from './project-screens';

/** A phone has every screen in its one bundle. */
export const projectScreen = <Name extends keyof typeof screens>(name: Name) => screens[name];

export function usePrefetchedScreens() {}
