import { createStackNavigator } from '@react-navigation/stack';
import { useCallback, useEffect } from 'react';
import { ProfileSetupScreen } from '@/components/auth/ProfileSetupScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { OwnBrowserOffer } from '@/components/browser/OwnBrowserOffer';
import type { RootScreenProps, RootStack } from '@/components/common/routes';
import { JoinOffer } from '@/components/projects/JoinOffer';
import { ProjectsScreen } from '@/components/projects/ProjectsScreen';
import { OfflineBanner } from '@/components/sync-status/OfflineBanner';
import { useUser } from '@/hooks/use-user';
import { laterScreen, usePrefetchedScreens } from './later-screen';
import { StackLayout } from './screen-layouts';
import { useRestingScreens } from './use-resting-screens';

const Stack = createStackNavigator<RootStack>();

// Without a bounded card, a list in the browser grows to its full length and draws every row.
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

function Projects({ route, navigation }: RootScreenProps<'Projects'>) {
  const code = route.params?.join;
  const dropLink = useCallback(() => navigation.setParams({ join: undefined }), [navigation]);
  useEffect(
    () => (code ? navigation.addListener('blur', dropLink) : undefined),
    [code, navigation, dropLink],
  );
  return (
    <>
      <ProjectsScreen />
      {!!code && <JoinOffer code={code} onClose={dropLink} />}
    </>
  );
}

const screens = (
  <>
    <Stack.Screen name="Projects" component={Projects} />
    <Stack.Screen name="Settings" component={laterScreen('Settings')} />
    <Stack.Screen name="SyncStatus" component={laterScreen('SyncStatus')} />
    <Stack.Screen name="Project" component={laterScreen('Project')} />
    <Stack.Screen name="Import" component={laterScreen('Import')} />
    <Stack.Screen name="Report" component={laterScreen('Report')} />
    <Stack.Screen name="ProjectForm" component={laterScreen('ProjectForm')} />
    <Stack.Screen name="NextRound" component={laterScreen('NextRound')} />
    <Stack.Screen name="ParcelForm" component={laterScreen('ParcelForm')} />
    <Stack.Screen name="Split" component={laterScreen('Split')} />
    <Stack.Screen name="Members" component={laterScreen('Members')} />
    <Stack.Screen name="Correction" component={laterScreen('Correction')} />
    <Stack.Screen name="ToDecide" component={laterScreen('ToDecide')} />
  </>
);

function SignedIn() {
  const { resting, listeners } = useRestingScreens();
  return (
    <>
      <OfflineBanner />
      <Stack.Navigator
        screenOptions={screenOptions}
        screenListeners={listeners}
        screenLayout={(screen) => <StackLayout {...screen} resting={resting} />}
      >
        {screens}
      </Stack.Navigator>
    </>
  );
}

/** The stack mounts only for a user with a profile. Until then, the address that was opened waits for it. */
export function RootNavigator() {
  const user = useUser();
  usePrefetchedScreens();
  return (
    <>
      {!user && <SignInScreen />}
      {user?.displayName === '' && <ProfileSetupScreen />}
      {!!user?.displayName && <SignedIn key={user.id} />}
      <OwnBrowserOffer />
    </>
  );
}
