import { creditedTo, DELETED_PILOT, isUnfinished, parcelTitle, placeOf, type Parcel } from '@pestwork/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, StatusBadge, Text, TickBox, type IconName } from '@/components/common';
import { useHasUnsent } from '@/hooks/use-sync';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

interface Props {
  parcel: Parcel;
  nameOf: (userId: string | null) => string | null;
  onPress: (parcel: Parcel) => void;
  metresAway?: number;
  isTicked?: boolean;
  /** Gives the row a tick box. */
  onTick?: (parcel: Parcel) => void;
}

/** An office's own codes are said aloud. A 19-digit land code is not, and stays on the sheet. */
const LONGEST_CODE_LISTED = 10;

const markLooks = {
  caution: { icon: 'alert', tone: 'ink', box: 'self-start rounded-md bg-cautionGround px-1.5 py-0.5' },
  reported: { icon: 'help-circle-outline', tone: 'warning', box: '' },
  unsent: { icon: 'cloud-upload-outline', tone: 'secondary', box: '' },
} as const satisfies Record<string, { icon: IconName; tone: string; box: string }>;

function Mark({ kind, text }: { kind: keyof typeof markLooks; text: string }) {
  const { icon, tone, box } = markLooks[kind];
  return (
    <View className={`max-w-full flex-row items-center gap-1 ${box}`}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export const ParcelRow = memo(function ParcelRow({ parcel, nameOf, onPress, onTick, ...props }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isTicked = false, metresAway } = props;
  const isUnsent = useHasUnsent(parcel.projectId, parcel.id);
  const { code } = parcel;
  const title = parcelTitle(parcel);
  const pilotId = creditedTo(parcel);
  const whose = dotted(
    parcel.grower,
    title !== parcel.address && placeOf(parcel).district,
    code !== title && code.length <= LONGEST_CODE_LISTED && code,
  );
  const facts = dotted(
    format.parcelArea(parcel.areaM2),
    pilotId === DELETED_PILOT ? t('common.deletedAccount') : nameOf(pilotId),
    metresAway !== undefined && format.distance(metresAway),
  );
  const outline = isUnfinished(parcel.status) ? 'border-outline' : 'border-muted';

  return (
    <View
      className={`flex-row overflow-hidden rounded-xl border ${outline} ${isTicked ? 'bg-tint' : 'bg-page'}`}
    >
      {onTick && (
        <Pressable
          role="checkbox"
          aria-checked={isTicked}
          aria-label={t('parcelList.tick', { parcel: title })}
          onPress={() => onTick(parcel)}
          className="w-target items-center justify-center active:opacity-70"
        >
          <TickBox checked={isTicked} />
        </Pressable>
      )}
      <Pressable
        role="button"
        testID="parcel-row"
        onPress={() => onPress(parcel)}
        className={`flex-1 gap-0.5 py-2 pr-3 active:opacity-70 ${onTick ? '' : 'pl-3.5'}`}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading" className="shrink">
            {title}
          </Text>
          <StatusBadge status={parcel.status} />
        </View>
        {!!whose && <Text variant="label">{whose}</Text>}
        <Text variant="label" tone="secondary">
          {facts}
        </Text>
        {!!parcel.statusReason && (
          <Text variant="label" tone="warning" numberOfLines={2}>
            {t('parcelSheet.reasonLine', { text: parcel.statusReason })}
          </Text>
        )}
        {!!parcel.caution && <Mark kind="caution" text={parcel.caution} />}
        {!!parcel.reportedAt && <Mark kind="reported" text={t('parcelList.reported')} />}
        {isUnsent && <Mark kind="unsent" text={t('parcelList.notSent')} />}
      </Pressable>
    </View>
  );
});
