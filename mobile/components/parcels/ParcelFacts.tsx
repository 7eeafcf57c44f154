import { untouchedWork, type Parcel } from '@pestwork/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, StatusBadge, Text } from '@/components/common';
import { GiveUpButton } from '@/components/sync-status/GiveUpButton';
import { useProject } from '@/hooks/use-projects';
import { useAppSelector } from '@/hooks/use-store';
import { useFormat } from '@/i18n/use-format';
import { selectIsOffline } from '@/store/link';
import type { SavedChange } from '@/store/queue';
import { ChangeTexts } from './ChangeTexts';

interface Props {
  parcel: Parcel;
  unsent?: SavedChange;
}

export const ParcelFacts = memo(function ParcelFacts({ parcel, unsent }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actor, nameOf } = useProject(parcel.projectId);
  // With signal a change leaves at once, and the button would only flash.
  const isOffline = useAppSelector(selectIsOffline);
  const name = (userId: string | null) => nameOf(userId) ?? t('parcelSheet.someone');

  function assignee() {
    if (parcel.assigneeId === null) return t('parcelFilter.unassigned');
    if (parcel.assigneeId === actor.userId) return t('parcelSheet.assignedToMe');
    return t('parcelSheet.assignedTo', { name: name(parcel.assigneeId) });
  }

  function lastChange() {
    const isMine = parcel.updatedBy === actor.userId;
    const change = t(`parcelSheet.changed.${parcel.status}`, {
      time: format.moment(parcel.updatedAt),
      name: isMine ? t('parcelSheet.me') : name(parcel.updatedBy),
    });
    if (unsent) return { icon: 'cloud-upload-outline', text: t('parcelSheet.notSent', { change }) } as const;
    if (parcel.version === untouchedWork.version)
      return { icon: 'clock-outline', text: t('parcelSheet.untouched') } as const;
    return {
      icon: 'cloud-check-outline',
      text: isMine ? t('parcelSheet.sent', { change }) : change,
    } as const;
  }
  const { icon, text } = lastChange();

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        {!!parcel.address && (
          <Text variant="heading" selectable className="shrink">
            {parcel.address}
          </Text>
        )}
        <View aria-live="polite" testID="sheet-status">
          <StatusBadge status={parcel.status} />
        </View>
      </View>
      <Text variant="detail" tone="secondary">
        {`${format.parcelArea(parcel.areaM2)} · ${assignee()}`}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} tone="secondary" />
        <Text variant="detail" tone="secondary" className="flex-1">
          {text}
        </Text>
        {isOffline && unsent?.neverSent && <GiveUpButton how="withdraw" variant="link" change={unsent} />}
      </View>
      <ChangeTexts reason={parcel.statusReason} note={parcel.note} />
    </View>
  );
});
