import { groupBy, groupByVillage, parcelTitle, placeOf, sortByTitle, type Parcel } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle, Text } from '@/components/common';
import type { SkippedParcel } from '@/hooks/use-record';
import { CautionBox } from '../CautionBox';

/** Shared among the villages of one list. */
const MOST_LOTS = 30;
const MOST_GROUPS = 30;

type Parcels = { parcels: readonly Parcel[] };

function Unnamed({ groups }: { groups: readonly (readonly Parcel[])[] }) {
  const { t } = useTranslation();
  const count = groups.slice(MOST_GROUPS).reduce((sum, group) => sum + group.length, 0);
  return count > 0 && <Text variant="detail">{t('bulkChange.more', { count })}</Text>;
}

/** A line for each village, with its lots. */
export function VillageLines({ parcels }: Parcels) {
  const { t } = useTranslation();
  const villages = groupByVillage(parcels);
  const lotsEach = parcels.length > MOST_LOTS ? Math.ceil(MOST_LOTS / villages.length) : MOST_LOTS;
  return (
    <View className="gap-1">
      {villages.slice(0, MOST_GROUPS).map(({ name, parcels: within }) => {
        const lots = sortByTitle(within)
          .slice(0, lotsEach)
          .map((parcel) => (name && placeOf(parcel).lot) ?? parcelTitle(parcel));
        const count = within.length - lots.length;
        return (
          // A text for each lot, so that no line breaks at a lot's hyphen.
          <View key={name} accessible className="flex-row flex-wrap gap-x-1">
            {!!name && (
              <Text variant="detail" bold>
                {name}
              </Text>
            )}
            {lots.map((lot, at) => (
              <Text key={at} variant="detail" className="max-w-full">
                {at < lots.length - 1 ? `${lot},` : lot}
              </Text>
            ))}
            {count > 0 && <Text variant="detail">{t('bulkChange.more', { count })}</Text>}
          </View>
        );
      })}
      <Unnamed groups={villages.map((village) => village.parcels)} />
    </View>
  );
}

/** Each caution once, with the parcels that carry it, and those that are reported as sprayed. */
export function WarningLines({ parcels }: Parcels) {
  const { t } = useTranslation();
  const warnings = [
    [t('parcelList.reported'), parcels.filter(({ reportedAt }) => reportedAt)] as const,
    ...groupBy(parcels, ({ caution }) => caution),
  ].filter(([warning, warned]) => warning && warned.length > 0);
  if (warnings.length === 0) return null;
  return (
    <CautionBox>
      {warnings.slice(0, MOST_GROUPS).map(([warning, warned]) => (
        <View key={warning}>
          <Text bold>{warning}</Text>
          <VillageLines parcels={warned} />
        </View>
      ))}
      <Unnamed groups={warnings.map(([, warned]) => warned)} />
    </CautionBox>
  );
}

export function SkippedLines({
  title,
  skipped,
  parcels,
}: Parcels & { title: string; skipped: SkippedParcel[] }) {
  const { t } = useTranslation();
  const obstacles = new Map(skipped.map(({ parcelId, why }) => [parcelId, why]));
  const groups = groupBy(sortByTitle(parcels.filter(({ id }) => obstacles.has(id))), ({ id, status }) => {
    const why = obstacles.get(id);
    return why === 'not_assignee' || why === 'not_found' ? why : status;
  });
  return (
    <View className="gap-2 rounded-xl bg-warning-tint p-3">
      <SectionTitle title={title} count={skipped.length} />
      {[...groups].map(([why, group]) => (
        <View key={why}>
          <Text variant="detail" bold tone="warning">
            {t(`bulkChange.why.${why}`)}
          </Text>
          <VillageLines parcels={group} />
        </View>
      ))}
    </View>
  );
}
