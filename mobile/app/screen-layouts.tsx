import { useNavigation, useNavigationState, type RouteProp } from '@react-navigation/native';
import { Activity, createContext, useContext, type ReactNode } from 'react';
import { ErrorBoundary } from '@/components/common';
import type { ProjectTabs, RootStack } from '@/components/common/routes';
import { ProjectGate } from './ProjectGate';

/** Whether another screen of the stack lies over this one. */
const Covered = createContext(false);

/** A hidden screen keeps its state, but its effects end, so it hears nothing from the store. */
function WhileShown({ hidden = false, children }: { hidden?: boolean; children: ReactNode }) {
  const navigation = useNavigation();
  const isCovered = useContext(Covered);
  return (
    <Activity mode={hidden || isCovered ? 'hidden' : 'visible'}>
      <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
    </Activity>
  );
}

export function TabLayout({ route, children }: { route: RouteProp<ProjectTabs>; children: ReactNode }) {
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  return <WhileShown hidden={!isChosen}>{children}</WhileShown>;
}

interface StackLayoutProps {
  route: RouteProp<RootStack>;
  /** Only these screens cover the ones under them: one that slides leaves them in view. */
  resting: string[];
  children: ReactNode;
}

export function StackLayout({ route: { key, name, params }, resting, children }: StackLayoutProps) {
  const isCovered = useNavigationState(({ routes }) => {
    const at = routes.findIndex((route) => route.key === key);
    return at >= 0 && routes.slice(at + 1).some((above) => resting.includes(above.key));
  });
  const projectId = params && 'projectId' in params ? params.projectId : undefined;
  // The tabs hide one by one, so that their project stays current under its other screens.
  const screen = name === 'Project' ? children : <WhileShown>{children}</WhileShown>;
  return (
    <Covered value={isCovered}>
      {projectId ? (
        <ProjectGate key={projectId} projectId={projectId}>
          {screen}
        </ProjectGate>
      ) : (
        screen
      )}
    </Covered>
  );
}
