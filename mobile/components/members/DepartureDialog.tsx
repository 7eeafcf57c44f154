import type { Member } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, useToast } from '@/components/common';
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
  const isLeaving = userId === actor.userId;

  async function confirm() {
    if (!(await send({ projectId, userId })).ok) return;
    if (!isLeaving) toast({ message: t('members.removed', { name }) });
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
      failure={failure}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {isLeaving && unapplied > 0 && (
        <Notice kind="warning" message={t('members.leaveUnsent', { count: unapplied })} />
      )}
    </ConfirmDialog>
  );
}
