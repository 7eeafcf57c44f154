import { createStackNavigator } from '@react-navigation/stack';
import { SplitScreen } from '@/components/assignment/SplitScreen';
import { ProfileSetupScreen } from '@/components/auth/ProfileSetupScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { ImportScreen } from '@/components/import/ImportScreen';
import { MembersScreen } from '@/components/members/MembersScreen';
import { ParcelFormScreen } from '@/components/parcel-form/ParcelFormScreen';
import { NextRoundScreen } from '@/components/project-form/NextRoundScreen';
import { ProjectFormScreen } from '@/components/project-form/ProjectFormScreen';
import { ProjectsScreen } from '@/components/projects/ProjectsScreen';
import { ReportScreen } from '@/components/report/ReportScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { OfflineBanner } from '@/components/sync-status/OfflineBanner';
import { SyncStatusScreen } from '@/components/sync-status/SyncStatusScreen';
import { useUser } from '@/hooks/use-user';
import { ProjectTabs } from './project-tabs';
import { ProjectGate } from './ProjectGate';
import type { RootStack } from '@/components/common/routes';
import { WhileInFront } from './WhileInFront';

const Stack = createStackNavigator<RootStack>();

// Without a bounded card, a list in the browser grows to its full length and draws every row.
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

export function RootNavigator() {
  const user = useUser();
  return (
    <>
      {!!user?.displayName && <OfflineBanner />}
      <Stack.Navigator
        screenOptions={screenOptions}
        screenLayout={({ route: { params }, children }) => {
          const screen = <WhileInFront>{children}</WhileInFront>;
          return params && 'projectId' in params && params.projectId ? (
            <ProjectGate projectId={params.projectId}>{screen}</ProjectGate>
          ) : (
            screen
          );
        }}
      >
        {!user && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {user?.displayName === '' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
        {!!user?.displayName && (
          <>
            <Stack.Screen name="Projects" component={ProjectsScreen} />
            <Stack.Screen name="Project" component={ProjectTabs} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
            <Stack.Screen name="NextRound" component={NextRoundScreen} />
            <Stack.Screen name="ParcelForm" component={ParcelFormScreen} />
            <Stack.Screen name="Split" component={SplitScreen} />
            <Stack.Screen name="Members" component={MembersScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          </>
        )}
      </Stack.Navigator>
    </>
  );
}
