import { selectSyncLists } from '@/store/queue';
import { useAppSelector } from './use-store';

/** Null when signed out, which a screen can still see while it slides away. */
export const useUser = () => useAppSelector((state) => state.session.user);

/** Changes saved on this phone that the server has not applied, in one project or in all. */
export const useUnappliedCount = (projectId?: string) =>
  useAppSelector((state) =>
    Object.values(selectSyncLists(state))
      .flat()
      .reduce((count, item) => count + (projectId === undefined || item.projectId === projectId ? 1 : 0), 0),
  );
