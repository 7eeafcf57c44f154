import { groupBy, sumAreaM2 } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, ConnectionNotice, Header, Notice, Screen, Text, useBack } from '@/components/common';
import { ParcelMap } from '@/components/map/ParcelMap';
import { useVillageCounts } from '@/components/parcels/use-village-counts';
import type { ParcelView } from '@/hooks/use-figures';
import { useProject } from '@/hooks/use-projects';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { colors, shareColor } from '@/theme/tokens';
import { splitStatuses } from './split-plan';
import { useAssign, type Share } from './use-assign';

interface Props {
  projectId: string;
  view: ParcelView;
  shares: Share[];
  onBack: () => void;
}

export function SplitPreview({ projectId, view, shares, onBack }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { nameOf } = useProject(projectId);
  const { assign, failure } = useAssign(projectId, splitStatuses);
  const villagesOf = useVillageCounts(view);
  useBack(true, onBack);

  const { parcels, colourOf, moved } = useMemo(() => {
    const colours = new Map(
      shares.flatMap((share, index) => share.parcels.map(({ id }) => [id, shareColor(index)])),
    );
    return {
      parcels: shares.flatMap((share) => share.parcels),
      colourOf: ({ id }: { id: string }) => colours.get(id) ?? colors.ink,
      moved: shares.flatMap((share) =>
        share.parcels.filter(({ assigneeId }) => assigneeId && assigneeId !== share.userId),
      ),
    };
  }, [shares]);

  const villageLines = useMemo(() => {
    const byShare = shares.map((share) => villagesOf(share.parcels));
    const pieces = groupBy(byShare.flat(), ({ name }) => name);
    return byShare.map((villages) =>
      villages
        .map((village) =>
          pieces.get(village.name)?.length === 1 ? village.name : t('split.partOf', village),
        )
        .join(', '),
    );
  }, [shares, t, villagesOf]);

  async function confirm() {
    if (await assign(shares, (count) => t('split.done', { count }))) navigation.goBack();
  }

  const footer = (
    <>
      <ConnectionNotice failure={failure} />
      <Button icon="check" label={t('split.confirm')} onPress={confirm} />
    </>
  );
  return (
    <Screen layout="wide" header={<Header title={t('split.title')} onBack={onBack} />} footer={footer}>
      <ParcelMap parcels={parcels} allParcels={view.parcels} colourOf={colourOf} />
      <View className="max-h-[45%] w-full max-w-readable self-center">
        <ScrollView tabIndex={0}>
          <View className="gap-2.5 px-4 pt-3">
            {moved.length > 0 && <Notice message={t('split.reassigns', { count: moved.length })} />}
            {shares.map((share, index) => (
              <View key={share.userId} testID="share" className="flex-row gap-3">
                <View className="h-6 w-6 rounded-md" style={{ backgroundColor: shareColor(index) }} />
                <View className="flex-1">
                  <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <Text bold className="max-w-full">
                      {nameOf(share.userId)}
                    </Text>
                    <Text variant="detail" tone="secondary">
                      {dotted(
                        t('common.parcels', { count: share.parcels.length }),
                        format.area(sumAreaM2(share.parcels)),
                      )}
                    </Text>
                  </View>
                  {!!villageLines[index] && <Text variant="detail">{villageLines[index]}</Text>}
                </View>
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}
