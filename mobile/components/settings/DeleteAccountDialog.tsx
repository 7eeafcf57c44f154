import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog, FailureNotice, Notice, Skeleton, Text, useToast } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useServerQuery } from '@/hooks/use-server';
import { useSessionActions } from '@/hooks/use-session';
import { useUnappliedCount } from '@/hooks/use-user';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { deleteAccount } = useSessionActions();
  const toast = useToast();
  const unapplied = useUnappliedCount();
  const { attempt, failure } = useAttempt();
  // The phone's own list may lack a project made elsewhere, which would then go unnamed.
  const list = useServerQuery('listProjects', {});
  const owned =
    list.isFetching || list.failure ? undefined : list.data?.projects.filter(({ role }) => role === 'owner');

  async function confirm() {
    if ((await attempt(deleteAccount)).ok) toast({ message: t('settings.deleted') });
  }

  return (
    <ConfirmDialog
      danger
      icon="delete-outline"
      title={t('settings.deleteTitle')}
      message={t('settings.deleteMessage')}
      confirmLabel={t('settings.deleteForGood')}
      confirmDisabled={!owned}
      failure={failure}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {!owned && !list.failure && <Skeleton rows={1} rowHeight={48} />}
      <FailureNotice failure={list.failure} onRetry={list.refresh} />
      {!!owned?.length && (
        <View className="gap-2 rounded-xl bg-danger-tint p-3">
          <Text variant="detail" tone="danger">
            {t('settings.ownedProjects')}
          </Text>
          {owned.map(({ id, name, parcelCount }) => (
            <Text key={id} bold>
              {name}
              <Text
                variant="detail"
                tone="secondary"
              >{` · ${t('common.parcels', { count: parcelCount })}`}</Text>
            </Text>
          ))}
        </View>
      )}
      {unapplied > 0 && <Notice kind="warning" message={t('settings.deleteUnsent', { count: unapplied })} />}
    </ConfirmDialog>
  );
}
