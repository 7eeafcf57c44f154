import { parcelTitle, type HistoryEntry, type Parcel, type Verdict } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, StatusBadge, Text } from '@/components/common';
import { Settling } from '@/components/parcels/Settling';
import { useProject } from '@/hooks/use-projects';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

export const asksForReset = ({ action }: HistoryEntry) => action === 'reset_request';

/** What accepting a completion would undo. */
export function overruled(entry: HistoryEntry, parcel: Parcel | undefined) {
  if (asksForReset(entry)) return null;
  if (!parcel) return 'removed';
  if (parcel.status === 'excluded') return 'excluded';
  return parcel.status === 'completed' && parcel.completedBy !== entry.userId ? 'completed' : null;
}

interface Props {
  entry: HistoryEntry;
  parcel: Parcel | undefined;
  verdicts: readonly Verdict[];
  /** Changes whenever the cards move. */
  layout: string;
  onDecide: (verdict: Verdict) => Promise<unknown>;
}

export function DecisionCard({ entry, parcel, verdicts, layout, onDecide }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useProject(entry.projectId);
  const title = parcelTitle(parcel ?? { code: entry.parcelCode ?? '', address: entry.parcelAddress });
  const claim = t(asksForReset(entry) ? 'toDecide.reset' : 'toDecide.completion', {
    name: nameOf(entry.userId) ?? entry.userName ?? t('common.deletedAccount'),
  });
  const conflict = overruled(entry, parcel);

  return (
    <Card muted={!verdicts.includes('accept')} className="gap-1" testID="decision">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" className="max-w-full">
          {title}
        </Text>
        {parcel && <StatusBadge status={parcel.status} />}
      </View>
      <Text variant="detail" tone="secondary">
        {dotted(claim, format.moment(entry.clientTime), entry.aircraftId)}
      </Text>
      {!!entry.note && <Text variant="detail">{`“${entry.note}”`}</Text>}
      {conflict && (
        <Text variant="detail" tone="warning">
          {t(`toDecide.overrules.${conflict}`, {
            name: nameOf(parcel?.completedBy ?? null) ?? t('common.deletedAccount'),
            reason: parcel?.statusReason,
          })}
        </Text>
      )}
      <Settling watch={layout} className="mt-1.5 flex-row flex-wrap gap-2">
        {verdicts.map((verdict) => (
          <Button
            key={verdict}
            variant="outline"
            size="small"
            className="min-w-28 flex-1"
            icon={verdict === 'accept' ? 'check' : undefined}
            label={t(`toDecide.${verdict}`)}
            spokenLabel={`${t(`toDecide.${verdict}`)}, ${title}`}
            onPress={() => onDecide(verdict)}
          />
        ))}
      </Settling>
    </Card>
  );
}
