import type { Project } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, Notice, Text } from '@/components/common';
import { useRestoreNews } from '@/hooks/use-projects';
import { useFormat } from '@/i18n/use-format';
import { useOpen } from './use-open';

/** What the owner must know before trusting the figures under it. */
export function OwnerNews({ project }: { project: Project }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen(project.id);
  const restore = useRestoreNews(project.id);
  const waiting = t('toDecide.count', { count: project.toDecide });
  return (
    <>
      {project.toDecide > 0 && (
        <Pressable
          role="button"
          aria-label={waiting}
          onPress={() => open('ToDecide')}
          className="min-h-target flex-row items-center gap-2 rounded-xl border border-outline px-3.5 active:bg-tint"
        >
          <Icon name="alert-circle-outline" tone="ember" />
          <Text bold className="flex-1">
            {waiting}
          </Text>
          <Icon name="chevron-right" />
        </Pressable>
      )}
      {restore && (
        <Notice
          kind="warning"
          icon="backup-restore"
          message={t('projectHome.restored', {
            time: format.dayAndClock(restore.restoredAt),
            backup: format.dayAndClock(restore.backupAt),
          })}
          action={{ label: t('projects.gotIt'), onPress: restore.dismiss }}
        />
      )}
    </>
  );
}
