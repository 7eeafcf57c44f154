import { searchParcels, sortByTitle, type Parcel } from '@pestwork/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox, Sheet, Text } from '@/components/common';
import { ParcelRow } from '@/components/parcels/ParcelRow';
import { useProject } from '@/hooks/use-projects';

const MOST_ROWS = 20;

interface Props {
  projectId: string;
  parcels: Parcel[];
  onPick: (parcel: Parcel) => void;
  onClose: () => void;
}

/** Parcels that no zoom tells apart. Some lists give a whole village one position. */
export function StackSheet({ projectId, parcels, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { nameOf } = useProject(projectId);
  const [typed, setTyped] = useState('');
  const sorted = useMemo(() => sortByTitle(parcels), [parcels]);
  const { found } = searchParcels(sorted, typed);
  const unlisted = found.length - MOST_ROWS;

  return (
    <Sheet title={t('workMode.stackTitle', { count: parcels.length })} onClose={onClose}>
      {parcels.length > MOST_ROWS && (
        <SearchBox label={t('parcelList.search')} value={typed} onChangeText={setTyped} />
      )}
      {found.slice(0, MOST_ROWS).map((parcel) => (
        <ParcelRow key={parcel.id} parcel={parcel} nameOf={nameOf} onPress={onPick} />
      ))}
      {(unlisted > 0 || found.length === 0) && (
        <Text tone="secondary" className="py-2 text-center">
          {unlisted > 0 ? t('workMode.stackMore', { count: unlisted }) : t('common.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}
