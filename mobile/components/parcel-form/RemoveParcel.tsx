import { parcelTitle, untouchedWork, type Parcel } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, ConnectionNotice, Text, useToast } from '@/components/common';
import { useServerCall } from '@/hooks/use-server';

export function RemoveParcel({ parcel, onRemoved }: { parcel: Parcel; onRemoved: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { send, failure } = useServerCall('removeParcel');
  const [isAsking, setAsking] = useState(false);
  const { id, projectId } = parcel;
  const name = parcelTitle(parcel);
  // An unsent change shows in the status before it moves the version.
  const hasWork = parcel.version !== untouchedWork.version || parcel.status !== untouchedWork.status;

  async function remove() {
    if (!(await send({ projectId, parcelId: id })).ok) return;
    toast({ message: t('parcelForm.removed', { name }) });
    setAsking(false);
    onRemoved();
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        icon="trash-can-outline"
        label={t('parcelForm.remove')}
        disabled={hasWork}
        onPress={() => setAsking(true)}
      />
      {hasWork && (
        <Text variant="detail" tone="secondary" className="text-center">
          {t('failures.parcel_has_work')}
        </Text>
      )}
      <ConfirmDialog
        danger
        visible={isAsking}
        icon="trash-can-outline"
        title={t('parcelForm.removeTitle', { name })}
        message={t('parcelForm.removeMessage')}
        confirmLabel={t('parcelForm.remove')}
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      >
        <ConnectionNotice failure={failure} />
      </ConfirmDialog>
    </>
  );
}
