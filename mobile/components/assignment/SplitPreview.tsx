import { sumAreaM2 } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, ConnectionNotice, Header, Notice, Screen, Text, useToast } from '@/components/common';
import { ParcelMap } from '@/components/map/ParcelMap';
import { useProject } from '@/hooks/use-projects';
import { useServerCall } from '@/hooks/use-server';
import { useFormat } from '@/i18n/use-format';
import type { ParcelView } from '@/store/project-figures';
import { colors, shareColors } from '@/theme/tokens';
import { assignmentsOf, type Share } from './split-plan';

const colourAt = (index: number) => shareColors[index % shareColors.length] ?? colors.ink;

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
  const toast = useToast();
  const { nameOf } = useProject(projectId);
  const { send, failure } = useServerCall('assignShares');

  const { parcels, colourOf, moved } = useMemo(() => {
    const colours = new Map(
      shares.flatMap((share, index) => share.parcels.map(({ id }) => [id, colourAt(index)])),
    );
    return {
      parcels: shares.flatMap((share) => share.parcels),
      colourOf: ({ id }: { id: string }) => colours.get(id) ?? colors.ink,
      moved: shares.flatMap((share) =>
        share.parcels.filter(({ assigneeId }) => assigneeId && assigneeId !== share.userId),
      ),
    };
  }, [shares]);

  async function confirm() {
    const assignments = assignmentsOf(shares, (id) => view.find(id));
    if (!(await send({ projectId, body: { shares: assignments } })).ok) return;
    const count = assignments.reduce((sum, { parcelIds }) => sum + parcelIds.length, 0);
    const skipped =
      count < parcels.length ? ` · ${t('split.skipped', { count: parcels.length - count })}` : '';
    toast({ message: t('split.done', { count }) + skipped });
    navigation.goBack();
  }

  const footer = (
    <>
      <ConnectionNotice failure={failure} />
      <Button icon="check" label={t('split.confirm')} onPress={confirm} />
    </>
  );
  return (
    <Screen layout="wide" header={<Header title={t('split.title')} onBack={onBack} />} footer={footer}>
      <ParcelMap parcels={parcels} colourOf={colourOf} />
      <View className="max-h-[45%] w-full max-w-readable self-center">
        <ScrollView tabIndex={0}>
          <View className="gap-2.5 px-4 pt-3">
            {moved.length > 0 && <Notice message={t('split.reassigns', { count: moved.length })} />}
            {shares.map((share, index) => (
              <View key={share.userId} testID="share" className="flex-row items-center gap-3">
                <View className="h-6 w-6 rounded-md" style={{ backgroundColor: colourAt(index) }} />
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                  <Text bold className="max-w-full">
                    {nameOf(share.userId)}
                  </Text>
                  <Text variant="detail" tone="secondary">
                    {t('common.parcels', { count: share.parcels.length })} ·{' '}
                    {format.area(sumAreaM2(share.parcels))}
                  </Text>
                </View>
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}
