import type { InitialState, NavigationContainerRef } from '@react-navigation/native';
import type { RootStack } from '@/components/common/routes';

/** A phone has no address bar, and starts at the projects list. */
export const openingState = (): InitialState | undefined => undefined;

export function followInAddressBar(_navigation: NavigationContainerRef<RootStack>) {}
