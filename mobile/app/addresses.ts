import { SCREENS_PATH } from '@pestwork/core';
import {
  getFocusedRouteNameFromRoute,
  getPathFromState,
  getStateFromPath,
  type NavigationState,
} from '@react-navigation/native';
import type { ProjectTabs, RootStack } from '@/components/common/routes';

/** A screen or a tab. From the projects list to the one in front, each is one press of Back from the last. */
export interface Place {
  name: string;
  params?: Record<string, unknown>;
}

const project = `${SCREENS_PATH}/projects/:projectId`;

const tabs: Record<keyof ProjectTabs, string> = {
  Home: project,
  Work: `${project}/work`,
  Parcels: `${project}/parcels`,
  History: `${project}/history`,
};

const screens: Record<Exclude<keyof RootStack, 'Project'>, string> = {
  Projects: '',
  Settings: `${SCREENS_PATH}/settings`,
  SyncStatus: `${SCREENS_PATH}/sync`,
  ProjectForm: `${SCREENS_PATH}/project-form/:projectId?`,
  ParcelForm: `${project}/parcel-form/:parcelId?`,
  Import: `${project}/import`,
  Members: `${project}/members`,
  Report: `${project}/report`,
  Split: `${project}/split`,
  NextRound: `${project}/next-round`,
  Correction: `${project}/correction`,
  ToDecide: `${project}/to-decide`,
};

const config = { screens: { ...screens, ...tabs } };

/** Other parameters stay out of addresses: they can name a grower, or thousands of parcels. */
const addressed = ({ name, params = {} }: Place): Place => ({
  name,
  params: Object.fromEntries(
    Object.entries(params).filter(([key, value]) => value && ['projectId', 'parcelId', 'join'].includes(key)),
  ),
});

export const addressOf = (place: Place) => getPathFromState({ routes: [addressed(place)] }, config);

/** The shortest way to an address. One that names no screen leads to the projects list. */
export function trailTo(address: string): Place[] {
  const place = getStateFromPath(address, config)?.routes[0] as Place | undefined;
  const projectId = place?.params?.projectId;
  const before = [{ name: 'Projects' }, ...(projectId ? [{ name: 'Home', params: { projectId } }] : [])];
  if (!place) return before;
  const { name } = place;
  return [...(name === 'Projects' ? [] : before.filter((step) => step.name !== name)), addressed(place)];
}

export const trailOf = ({ routes }: NavigationState): Place[] =>
  routes.flatMap((route) => {
    const { name, params } = route as Place;
    if (name !== 'Project') return [{ name, params }];
    const openTabs = new Set(['Home', getFocusedRouteNameFromRoute(route) ?? 'Home']);
    return [...openTabs].map((tab) => ({ name: tab, params: { projectId: params?.projectId } }));
  });

/** The stack's route for a place: a tab is reached through its project. */
export const routeTo = ({ name, params }: Place): Place =>
  name in tabs
    ? { name: 'Project', params: { projectId: params?.projectId, screen: name } }
    : { name, params };

export const stackOf = (trail: Place[]) => ({
  routes: trail
    .filter(({ name }, at) => !(name === 'Home' && (trail[at + 1]?.name ?? '') in tabs))
    .map(routeTo),
});
