import type { Parcel } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SectionTitle } from '@/components/common';
import { ParcelRow } from '@/components/parcels/ParcelRow';
import { ParcelSheet } from '@/components/parcels/ParcelSheet';
import { useParcelsById } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';
import type { ParcelFilter } from '@/store/work-view';
import type { SectionProps } from './section-props';
import { useHomeLinks } from './use-home-links';

interface Props extends SectionProps {
  title: string;
  parcels: readonly Parcel[];
  /** How many parcels `filter` shows on the Parcels tab. */
  total: number;
  filter: Partial<ParcelFilter>;
}

/** The first parcels of a list, which can be worked from here. */
export function ParcelExcerpt({ project, title, parcels, total, filter }: Props) {
  const { t } = useTranslation();
  const { nameOf } = useProject(project.id);
  const { showParcels } = useHomeLinks(project.id);
  const [openId, setOpenId] = useState('');
  const [opened] = useParcelsById(project.id, [openId]);
  return (
    <>
      {total > 0 && (
        <View className="gap-2">
          <SectionTitle title={title} count={total} />
          {parcels.map((parcel) => (
            <ParcelRow key={parcel.id} parcel={parcel} nameOf={nameOf} onPress={({ id }) => setOpenId(id)} />
          ))}
          {total > parcels.length && (
            <Button
              variant="link"
              size="small"
              label={t('projectHome.showAll', { count: total })}
              onPress={() => showParcels(filter)}
            />
          )}
        </View>
      )}
      <ParcelSheet projectId={project.id} parcel={opened} onClose={() => setOpenId('')} />
    </>
  );
}
