import { parcelTitle, type Parcel } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssigneePicker } from '@/components/assignment/AssigneePicker';
import { IconButton, MenuRow, Sheet } from '@/components/common';

export const OwnerMenu = memo(function OwnerMenu({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState<'menu' | 'assign' | null>(null);
  const { id, projectId } = parcel;
  const close = () => setOpen(null);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        label={t('parcelSheet.more')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet title={parcelTitle(parcel)} onClose={close}>
          <MenuRow
            icon="account-arrow-right-outline"
            label={t('parcelSheet.assign')}
            onPress={() => setOpen('assign')}
          />
          <MenuRow
            icon="clipboard-edit-outline"
            label={t('correction.title')}
            onPress={() => navigation.navigate('Correction', { projectId, parcelIds: [id] })}
          />
          <MenuRow
            icon="pencil-outline"
            label={t('parcelSheet.edit')}
            onPress={() => navigation.navigate('ParcelForm', { projectId, parcelId: id })}
          />
        </Sheet>
      )}
      {open === 'assign' && <AssigneePicker projectId={projectId} parcelIds={[id]} onClose={close} />}
    </>
  );
});
