import type { Member } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, useToast } from '@/components/common';
import { useProjectRefresh } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';
import { useServerCall } from '@/hooks/use-server';
import { useUnappliedCount } from '@/hooks/use-user';

interface Props {
  projectId: string;
  member: Pick<Member, 'userId' | 'displayName'>;
  onClose: () => void;
}

/** Confirms removing a member, or leaving when that member is the user. */
export function DepartureDialog({ projectId, member: { userId, displayName: name }, onClose }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { project, actor } = useProject(projectId);
  const unapplied = useUnappliedCount(projectId);
  const { send, failure } = useServerCall('removeMember');
  const refresh = useProjectRefresh();
  const isLeaving = userId === actor.userId;

  async function confirm() {
    const result = await send({ projectId, userId });
    // They left meanwhile, or the reply to an earlier try was lost.
    const wasGone = !result.ok && result.failure.code === 'not_found';
    if (!result.ok && !wasGone) return;
    if (wasGone) await refresh.everything(projectId);
    if (!isLeaving) toast({ message: t(wasGone ? 'members.alreadyGone' : 'members.removed', { name }) });
    onClose();
  }

  return (
    <ConfirmDialog
      danger
      icon={isLeaving ? 'exit-to-app' : 'account-remove-outline'}
      title={
        isLeaving ? t('members.leaveTitle', { project: project?.name }) : t('members.removeTitle', { name })
      }
      message={t(isLeaving ? 'members.leaveMessage' : 'members.removeMessage')}
      confirmLabel={t(isLeaving ? 'members.leave' : 'members.remove')}
      failure={failure?.code === 'not_found' ? null : failure}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {isLeaving && unapplied > 0 && (
        <Notice kind="warning" message={t('members.leaveUnsent', { count: unapplied })} />
      )}
    </ConfirmDialog>
  );
}
