import type { Parcel } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SectionTitle } from '@/components/common';
import { ParcelRow } from '@/components/parcels/ParcelRow';
import { useProject } from '@/hooks/use-projects';
import { useShowParcels, type ParcelFilter } from '@/hooks/use-work-view';

interface Props {
  projectId: string;
  title: string;
  parcels: readonly Parcel[];
  most: number;
  /** Shows the same parcels on the Parcels tab. */
  filter?: Partial<ParcelFilter>;
  onOpen: (parcel: Parcel) => void;
}

/** The first parcels of a list, which can be worked from here. */
export function ParcelExcerpt({ projectId, title, parcels, most, filter, onOpen }: Props) {
  const { t } = useTranslation();
  const { nameOf } = useProject(projectId);
  const showParcels = useShowParcels(projectId);
  if (parcels.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionTitle title={title} count={parcels.length} />
      {parcels.slice(0, most).map((parcel) => (
        <ParcelRow key={parcel.id} parcel={parcel} nameOf={nameOf} onPress={onOpen} />
      ))}
      {parcels.length > most && (
        <Button
          variant="link"
          size="small"
          label={t('projectHome.showAll', { count: parcels.length })}
          onPress={() => showParcels(filter)}
        />
      )}
    </View>
  );
}
