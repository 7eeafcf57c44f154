import type { Project } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, ConnectionNotice, Text } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useProject } from '@/hooks/use-projects';
import { useAppDispatch } from '@/hooks/use-store';
import { callServer } from '@/store/server';
import { shareHistory } from '@/store/workbooks';

/** It need not close itself: every screen of a project closes when the project is gone. */
export function DeleteProjectDialog({ project, onCancel }: { project: Project; onCancel: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt, failure, isBusy } = useAttempt();
  const { members } = useProject(project.id);
  const others = members.filter(({ role }) => role !== 'owner').map(({ displayName }) => displayName);

  return (
    <ConfirmDialog
      danger
      icon="trash-can-outline"
      title={t('projectDeletion.title', { name: project.name })}
      message={t('projectDeletion.lost', { count: project.parcelCount })}
      confirmLabel={t('projectDeletion.confirm')}
      confirmDisabled={isBusy}
      onConfirm={() => attempt(() => dispatch(callServer('deleteProject', { projectId: project.id })))}
      onCancel={onCancel}
    >
      {others.length > 0 && (
        <Text tone="secondary" className="text-center">
          {t('projectDeletion.forWhom', { names: others.join(', ') })}
        </Text>
      )}
      <Button
        variant="link"
        icon="file-excel-outline"
        label={t('projectDeletion.exportFirst')}
        onPress={() => attempt(() => dispatch(shareHistory(project.id, {})))}
      />
      <ConnectionNotice failure={failure} />
    </ConfirmDialog>
  );
}
