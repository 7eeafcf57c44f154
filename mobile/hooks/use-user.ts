import { selectUnappliedCount } from '@/store/queue-lists';
import { useAppSelector } from './use-store';

/** Null when signed out, which a screen can still see while it slides away. */
export const useUser = () => useAppSelector((state) => state.session.user);

/** Changes saved on this phone that the server has not applied, in one project or in all. */
export const useUnappliedCount = (projectId?: string) =>
  useAppSelector((state) => selectUnappliedCount(state, projectId));
