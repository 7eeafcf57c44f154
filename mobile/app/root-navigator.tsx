import { createStackNavigator } from '@react-navigation/stack';
import { ProfileSetupScreen } from '@/components/auth/ProfileSetupScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { OwnBrowserOffer } from '@/components/browser/OwnBrowserOffer';
import type { RootScreenProps, RootStack } from '@/components/common/routes';
import { JoinOffer } from '@/components/projects/JoinOffer';
import { ProjectsScreen } from '@/components/projects/ProjectsScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { OfflineBanner } from '@/components/sync-status/OfflineBanner';
import { SyncStatusScreen } from '@/components/sync-status/SyncStatusScreen';
import { useUser } from '@/hooks/use-user';
import { projectScreen, usePrefetchedScreens } from './project-screen';
import { StackLayout } from './screen-layouts';
import { useRestingScreens } from './use-resting-screens';

const Stack = createStackNavigator<RootStack>();

// Without a bounded card, a list in the browser grows to its full length and draws every row.
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

function Projects({ route, navigation }: RootScreenProps<'Projects'>) {
  const code = route.params?.join;
  return (
    <>
      <ProjectsScreen />
      {!!code && <JoinOffer code={code} onClose={() => navigation.setParams({ join: undefined })} />}
    </>
  );
}

const screens = (
  <>
    <Stack.Screen name="Projects" component={Projects} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="Project" component={projectScreen('Project')} />
    <Stack.Screen name="Import" component={projectScreen('Import')} />
    <Stack.Screen name="Report" component={projectScreen('Report')} />
    <Stack.Screen name="ProjectForm" component={projectScreen('ProjectForm')} />
    <Stack.Screen name="NextRound" component={projectScreen('NextRound')} />
    <Stack.Screen name="ParcelForm" component={projectScreen('ParcelForm')} />
    <Stack.Screen name="Split" component={projectScreen('Split')} />
    <Stack.Screen name="Members" component={projectScreen('Members')} />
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
