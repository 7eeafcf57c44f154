import type { Parcel } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssigneePicker } from '@/components/assignment/AssigneePicker';
import { IconButton } from '@/components/common';

export const OwnerActions = memo(function OwnerActions({ id, projectId }: Pick<Parcel, 'id' | 'projectId'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAssigning, setAssigning] = useState(false);
  return (
    <>
      <IconButton
        icon="account-arrow-right-outline"
        label={t('parcelSheet.assign')}
        onPress={() => setAssigning(true)}
      />
      <IconButton
        icon="pencil-outline"
        label={t('parcelSheet.edit')}
        onPress={() => navigation.navigate('ParcelForm', { projectId, parcelId: id })}
      />
      {isAssigning && (
        <AssigneePicker visible projectId={projectId} parcelIds={[id]} onClose={() => setAssigning(false)} />
      )}
    </>
  );
});
