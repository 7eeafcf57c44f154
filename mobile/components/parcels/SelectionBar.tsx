import type { Parcel } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssigneePicker } from '@/components/assignment/AssigneePicker';
import { Button, statusIcons, Text } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { BulkChangeSheet, type BulkStatus } from './BulkChangeSheet';

interface Props {
  projectId: string;
  parcels: Parcel[];
  onClear: () => void;
}

export function SelectionBar({ projectId, parcels, onClear }: Props) {
  const { t } = useTranslation();
  const { isOwner } = useProject(projectId);
  const [open, setOpen] = useState<BulkStatus | 'assign' | null>(null);
  const close = () => setOpen(null);
  const action = (status: BulkStatus) =>
    ({
      label: t(`parcelSheet.action.${status}`),
      icon: statusIcons[status],
      size: 'small',
      className: 'flex-1',
      onPress: () => setOpen(status),
    }) as const;

  return (
    <>
      <View className="-my-2 flex-row items-center justify-between">
        <Text bold aria-live="polite">
          {t('parcelList.selected', { count: parcels.length })}
        </Text>
        <Button variant="link" size="small" label={t('parcelList.selectNone')} onPress={onClear} />
      </View>
      <View className="flex-row gap-2">
        {isOwner && (
          <Button
            variant="outline"
            size="small"
            icon="account-arrow-right-outline"
            label={t('parcelSheet.assign')}
            onPress={() => setOpen('assign')}
            className="flex-1"
          />
        )}
        <Button {...action('completed')} />
      </View>
      <View className="flex-row gap-2">
        <Button {...action('interrupted')} variant="outline" />
        <Button {...action('excluded')} variant="outline" />
      </View>
      {open === 'assign' && (
        <AssigneePicker
          visible
          projectId={projectId}
          parcelIds={parcels.map(({ id }) => id)}
          onClose={close}
          onAssigned={onClear}
        />
      )}
      {open && open !== 'assign' && (
        <BulkChangeSheet
          projectId={projectId}
          parcels={parcels}
          status={open}
          onClose={close}
          onSaved={onClear}
        />
      )}
    </>
  );
}
