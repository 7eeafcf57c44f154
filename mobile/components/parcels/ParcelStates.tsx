import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorState, Notice, Skeleton } from '@/components/common';
import { useAvailableOffline, useParcels } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';

interface Props {
  projectId: string;
}

export function ParcelsLoading({ projectId }: Props) {
  const { t } = useTranslation();
  const { failure, refresh } = useParcels(projectId);
  if (failure?.code === 'offline') {
    return (
      <EmptyState icon="cloud-off-outline" message={t('parcelList.neverLoaded')}>
        <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={refresh} />
      </EmptyState>
    );
  }
  return failure ? <ErrorState failure={failure} onRetry={refresh} /> : <Skeleton rows={5} />;
}

export function NoParcels({ projectId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useProject(projectId);
  return (
    <EmptyState
      icon="map-marker-plus-outline"
      message={t(isOwner ? 'parcelList.emptyOwner' : 'parcelList.emptyMember')}
    >
      {isOwner && (
        <>
          <Button
            label={t('parcelList.import')}
            onPress={() => navigation.navigate('Import', { projectId })}
          />
          <Button
            variant="outline"
            label={t('parcelList.add')}
            onPress={() => navigation.navigate('ParcelForm', { projectId })}
          />
        </>
      )}
    </EmptyState>
  );
}

export function NotOfflineNotice({ projectId }: Props) {
  const { t } = useTranslation();
  const isAvailable = useAvailableOffline(projectId);
  return isAvailable ? null : (
    <Notice kind="warning" icon="cloud-alert" message={t('parcelList.notOffline')} />
  );
}
