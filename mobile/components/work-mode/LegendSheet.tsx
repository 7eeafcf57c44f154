import { statuses } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet, StatusBadge, Text } from '@/components/common';
import { MapBadge } from '@/components/map/MapBadge';
import type { BadgeLook, Warning } from '@/components/map/scene/scene';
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

const warningLook = (warning: Warning): BadgeLook => ({
  kind: 'label',
  text: null,
  status: null,
  warnings: [warning],
  raised: false,
});

export function LegendSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const marks: [BadgeLook, string][] = [
    [warningLook('caution'), t('map.caution')],
    [warningLook('reported'), t('map.reported')],
    [
      { kind: 'village', name: t('map.village'), neighbours: 0, percentDone: 75, form: 'wide' },
      t('workMode.legendVillage'),
    ],
    [exampleCluster, t('workMode.legendCluster')],
    [{ kind: 'own' }, t('map.ownPosition')],
    [
      { kind: 'teammates', people: [{ name: t('role.member'), heading: null }] },
      t('workMode.legendTeammate'),
    ],
  ];
  return (
    <Sheet title={t('workMode.legend')} onClose={onClose}>
      {/* With nothing to focus, a keyboard could not scroll it. */}
      <View tabIndex={0} className="flex-row flex-wrap gap-x-5 gap-y-3 pb-2">
        {statuses.map((status) => (
          <StatusBadge key={status} status={status} />
        ))}
      </View>
      {marks.map(([look, meaning]) => (
        <View key={meaning} className="flex-row items-center gap-3">
          <View aria-hidden className="min-w-28 items-center">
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
