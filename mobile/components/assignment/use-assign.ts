import type { Parcel, Status } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/common';
import { useProjectRefresh } from '@/hooks/use-parcels';
import { useServerCall } from '@/hooks/use-server';
import { dotted } from '@/i18n/format';
import { failureText } from '@/i18n/messages';

export interface Share {
  userId: string | null;
  /** As the owner saw them. */
  parcels: readonly Parcel[];
}

/**
 * Assigns shares and offers Undo. The crew works on meanwhile, so the server moves only the parcels that
 * still have one of these statuses and have not gone to someone else.
 */
export function useAssign(projectId: string, statuses: Status[]) {
  const { t } = useTranslation();
  const toast = useToast();
  const refresh = useProjectRefresh();
  const { send, failure } = useServerCall('assignShares');
  const skippedText = (count = 0) => count > 0 && t('split.skipped', { count });

  async function assign(planned: readonly Share[], doneText: (count: number) => string) {
    const shares = planned.map(({ userId, parcels }) => ({
      assigneeId: userId,
      parcelIds: parcels.map(({ id }) => id),
      onlyIf: { statuses, assigneeIds: [...new Set(parcels.map(({ assigneeId }) => assigneeId))] },
    }));
    const result = await send({ projectId, body: { shares, withUndo: true } });
    if (!result.ok) {
      if (result.failure.code === 'assignee_not_member') await refresh.everything(projectId);
      return false;
    }

    const { skipped = 0, undo = [] } = result.value;
    async function takeBack() {
      const undone = await send({ projectId, body: { shares: undo, withUndo: true } });
      if (undone.ok) toast({ message: dotted(t('assignment.undone'), skippedText(undone.value.skipped)) });
      else
        toast({
          kind: 'problem',
          message: failureText(t, undone.failure),
          action: { ...action, label: t('common.retry') },
        });
    }
    const action = { label: t('assignment.undo'), onPress: () => void takeBack() };
    // Not the count that moved: after a lost reply, they are already where they should be.
    const count = shares.reduce((sum, { parcelIds }) => sum + parcelIds.length, -skipped);
    toast({
      message: dotted(doneText(count), skippedText(skipped)),
      action: undo.length > 0 ? action : undefined,
    });
    return true;
  }

  return { assign, failure };
}
