import { isUnfinished, type Parcel } from '@pestwork/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, StatusBadge, Text, TickBox } from '@/components/common';
import { useAppSelector } from '@/hooks/use-store';
import { dotted, formatNumber } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { selectParcelView } from '@/store/parcels';

interface Props {
  parcel: Parcel;
  nameOf: (userId: string | null) => string | null;
  onPress: (parcel: Parcel) => void;
  metresAway?: number;
  isTicked?: boolean;
  /** Gives the row a tick box. */
  onTick?: (parcel: Parcel) => void;
}

const distanceText = (metres: number) =>
  metres < 995 ? `${Math.round(metres / 10) * 10} m` : `${formatNumber(metres / 1000, 1)} km`;

export const ParcelRow = memo(function ParcelRow({ parcel, nameOf, onPress, onTick, ...props }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isTicked = false, metresAway } = props;
  const isUnsent = useAppSelector((state) =>
    selectParcelView(state, parcel.projectId)?.unsent.has(parcel.id),
  );
  const facts = [
    format.parcelArea(parcel.areaM2),
    parcel.assigneeId && nameOf(parcel.assigneeId),
    metresAway !== undefined && distanceText(metresAway),
  ];
  const outline = isUnfinished(parcel.status) ? 'border-outline' : 'border-muted';

  return (
    <View
      className={`flex-row overflow-hidden rounded-xl border ${outline} ${isTicked ? 'bg-tint' : 'bg-page'}`}
    >
      {onTick && (
        <Pressable
          role="checkbox"
          aria-checked={isTicked}
          aria-label={t('parcelList.tick', { code: parcel.code })}
          onPress={() => onTick(parcel)}
          className="w-14 items-center justify-center active:opacity-70"
        >
          <TickBox checked={isTicked} />
        </Pressable>
      )}
      <Pressable
        role="button"
        testID="parcel-row"
        onPress={() => onPress(parcel)}
        className={`flex-1 gap-0.5 py-3 pr-3.5 active:opacity-70 ${onTick ? '' : 'pl-3.5'}`}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading" className="shrink">
            {parcel.code}
          </Text>
          <StatusBadge status={parcel.status} />
        </View>
        {!!parcel.address && <Text variant="detail">{parcel.address}</Text>}
        <Text variant="label" tone="secondary">
          {dotted(...facts)}
        </Text>
        {!!parcel.statusReason && (
          <Text variant="label" tone="warning" numberOfLines={2}>
            {t('parcelSheet.reasonLine', { text: parcel.statusReason })}
          </Text>
        )}
        {isUnsent && (
          <View className="flex-row items-center gap-1">
            <Icon name="cloud-upload-outline" size={15} tone="secondary" />
            <Text variant="label" tone="secondary">
              {t('parcelList.notSent')}
            </Text>
          </View>
        )}
      </Pressable>
    </View>
  );
});
