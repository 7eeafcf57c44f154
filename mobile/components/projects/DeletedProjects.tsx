import type { DeletedProject } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice } from '@/components/common';
import { useServerCall } from '@/hooks/use-server';
import { useFormat } from '@/i18n/use-format';

export function DeletedProjects({ projects }: { projects: readonly DeletedProject[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { send, failure } = useServerCall('dismissDeletedProject');
  if (projects.length === 0) return null;
  return (
    <>
      {projects.map(({ id, name, deletedAt }) => (
        <Notice
          key={id}
          kind="warning"
          icon="trash-can-outline"
          message={t('projects.deletedByOwner', { project: name, time: format.dayAndClock(deletedAt) })}
          action={{ label: t('projects.gotIt'), onPress: () => send({ deletedId: id }) }}
        />
      ))}
      <FailureNotice failure={failure} />
    </>
  );
}
