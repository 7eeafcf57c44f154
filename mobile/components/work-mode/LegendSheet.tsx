import { statuses } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet, StatusBadge, Text } from '@/components/common';
import { MapBadge } from '@/components/map/MapBadge';
import type { BadgeLook } from '@/components/map/scene/scene';
import { statusColors } from '@/theme/tokens';

const exampleCluster: BadgeLook = {
  kind: 'cluster',
  count: 24,
  percentDone: 75,
  slices: [
    [statusColors.completed, 0.75],
    [statusColors.pending, 0.25],
  ],
};

export function LegendSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const marks: [BadgeLook, string][] = [
    [exampleCluster, t('workMode.legendCluster')],
    [{ kind: 'own' }, t('map.ownPosition')],
    [{ kind: 'teammate', name: t('role.member'), heading: null }, t('workMode.legendTeammate')],
  ];
  return (
    <Sheet title={t('workMode.legend')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-x-5 gap-y-3 pb-2">
        {statuses.map((status) => (
          <StatusBadge key={status} status={status} />
        ))}
      </View>
      {marks.map(([look, meaning]) => (
        <View key={look.kind} className="flex-row items-center gap-3">
          <View aria-hidden className="min-w-24 items-center">
            <MapBadge look={look} />
          </View>
          <Text variant="detail" className="flex-1">
            {meaning}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}
