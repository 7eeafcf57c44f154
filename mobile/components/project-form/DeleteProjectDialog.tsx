import type { Project } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, ConnectionNotice, Text } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { useServerCall } from '@/hooks/use-server';
import { useShareResultList, useShareWorkbook } from '@/hooks/use-workbooks';

/** It need not close itself: every screen of a project closes when the project is gone. */
export function DeleteProjectDialog({ project, onCancel }: { project: Project; onCancel: () => void }) {
  const { t } = useTranslation();
  const projectId = project.id;
  const deletion = useServerCall('deleteProject');
  const results = useShareResultList(projectId);
  const history = useShareWorkbook('exportHistory');
  const { members } = useProject(projectId);
  const others = members.filter(({ role }) => role !== 'owner').map(({ displayName }) => displayName);

  return (
    <ConfirmDialog
      danger
      icon="trash-can-outline"
      title={t('projectDeletion.title', { name: project.name })}
      message={t('projectDeletion.lost', { count: project.parcelCount })}
      confirmLabel={t('projectDeletion.confirm')}
      confirmDisabled={results.isBusy || history.isBusy}
      onConfirm={() => deletion.send({ projectId })}
      onCancel={onCancel}
    >
      {others.length > 0 && (
        <Text tone="secondary" className="text-center">
          {t('projectDeletion.forWhom', { names: others.join(', ') })}
        </Text>
      )}
      {project.parcelCount > 0 && (
        <Button
          variant="outline"
          icon="file-excel-outline"
          label={t('projectDeletion.resultsFirst')}
          onPress={results.share}
        />
      )}
      <Button
        variant="link"
        size="small"
        className="-my-2"
        label={t('projectDeletion.exportFirst')}
        onPress={() => history.share({ projectId, query: {} })}
      />
      <ConnectionNotice failure={deletion.failure ?? results.failure ?? history.failure} />
    </ConfirmDialog>
  );
}
