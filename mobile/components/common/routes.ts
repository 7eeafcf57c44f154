import type { Grouping } from '@pestwork/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

type InProject = { projectId: string };

/** Every tab is given the project's id by the tab navigator. */
export type ProjectTabs = {
  Home: InProject;
  Work: InProject;
  Parcels: InProject;
  History: InProject;
};

export type RootStack = {
  /** `join` is the code of the link that the app was opened with. */
  Projects: { join?: string } | undefined;
  ProjectForm: { projectId?: string } | undefined;
  Project: InProject & Partial<NavigatorScreenParams<ProjectTabs>>;
  Import: InProject;
  Members: InProject;
  Report: InProject;
  Split: InProject & { by?: Grouping; group?: string | null };
  NextRound: InProject & { parcelIds?: readonly string[] };
  ParcelForm: InProject & { parcelId?: string };
  Correction: InProject & { parcelIds?: readonly string[] };
  ToDecide: InProject;
  Settings: undefined;
  SyncStatus: undefined;
};

export type RootScreenProps<Name extends keyof RootStack> = StackScreenProps<RootStack, Name>;

export type TabScreenProps<Name extends keyof ProjectTabs> = CompositeScreenProps<
  BottomTabScreenProps<ProjectTabs, Name>,
  StackScreenProps<RootStack>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStack {}
  }
}
