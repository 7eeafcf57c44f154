import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import { ClusterBadge, VillageBadge } from './GroupBadges';
import { LabelBadge } from './LabelBadge';
import type { BadgeLook } from './scene/scene';
import { TeammatesBadge } from './TeammatesBadge';

function OwnBadge() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.ownPosition')}
      className="h-9 w-9 items-center justify-center rounded-full bg-ink/20"
    >
      <View className="h-5 w-5 rounded-full border-[3px] border-page bg-ink" />
    </View>
  );
}

function PinBadge() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.pin')}>
      <Svg width={28} height={38}>
        <Path d="M14 38C5 26 0 21 0 14a14 14 0 0 1 28 0c0 7-5 12-14 24Z" fill={colors.ink} />
        <Circle cx={14} cy={14} r={5} fill={colors.page} />
      </Svg>
    </View>
  );
}

/** Drawn inside a marker by both renderers, and beside its meaning in the legend. */
export function MapBadge({ look }: { look: BadgeLook }) {
  switch (look.kind) {
    case 'cluster':
      return <ClusterBadge {...look} />;
    case 'label':
      return <LabelBadge {...look} />;
    case 'village':
      return <VillageBadge {...look} />;
    case 'teammates':
      return <TeammatesBadge {...look} />;
    case 'own':
      return <OwnBadge />;
    case 'pin':
      return <PinBadge />;
  }
}
