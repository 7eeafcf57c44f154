import type { ApiCall } from '@/services/api/api-client';
import { shareWorkbook, type WorkbookName } from '@/store/workbooks';
import { useAttempt } from './use-attempt';
import { useAppDispatch } from './use-store';

/** `share` downloads the workbook and opens the share sheet. It never rejects. */
export function useShareWorkbook<Name extends WorkbookName>(name: Name) {
  const dispatch = useAppDispatch();
  const { attempt, ...state } = useAttempt();
  return { share: (call: ApiCall<Name>) => attempt(() => dispatch(shareWorkbook(name, call))), ...state };
}

export function useShareResultList(projectId: string) {
  const { share, ...state } = useShareWorkbook('readResultList');
  return { share: () => share({ projectId }), ...state };
}
