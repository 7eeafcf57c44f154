import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon, TabBar, type IconName } from '@/components/common';
import { HistoryScreen } from '@/components/history/HistoryScreen';
import { ParcelsScreen } from '@/components/parcels/ParcelsScreen';
import { WorkScreen } from '@/components/work-mode/WorkScreen';
import { ProjectHomeScreen } from '@/components/project-home/ProjectHomeScreen';
import { useProjectPolling } from '@/hooks/use-parcels';
import { useFreshWorkView } from '@/hooks/use-work-view';
import type { ProjectTabs as Tabs, RootScreenProps } from '@/components/common/routes';
import { TabLayout } from './screen-layouts';

const Tab = createBottomTabNavigator<Tabs>();

const icons: Record<keyof Tabs, IconName> = {
  Home: 'home',
  Work: 'map',
  Parcels: 'format-list-bulleted',
  History: 'history',
};

export function ProjectTabs({ route }: RootScreenProps<'Project'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  useProjectPolling(projectId);
  useFreshWorkView(projectId);
  return (
    <Tab.Navigator
      key={projectId}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={(screen) => <TabLayout {...screen} />}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarIcon: ({ focused, size }) => (
          <Icon name={icons[name]} size={size} tone={focused ? 'ember' : 'secondary'} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={ProjectHomeScreen} initialParams={{ projectId }} />
      <Tab.Screen name="Work" component={WorkScreen} initialParams={{ projectId }} />
      <Tab.Screen name="Parcels" component={ParcelsScreen} initialParams={{ projectId }} />
      <Tab.Screen name="History" component={HistoryScreen} initialParams={{ projectId }} />
    </Tab.Navigator>
  );
}
