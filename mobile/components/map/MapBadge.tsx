import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, StatusIcon, Text } from '@/components/common';
import { formatNumber } from '@/i18n/format';
import { colors } from '@/theme/tokens';
import { CLUSTER_SIZE } from './scene/grid';
import type { BadgeLook } from './scene/scene';

type Look<Kind> = Extract<BadgeLook, { kind: Kind }>;

const RING_WIDTH = 6;
const MIDDLE = CLUSTER_SIZE / 2;
const RING_RADIUS = MIDDLE - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const clusterBox = { width: CLUSTER_SIZE, height: CLUSTER_SIZE };
const countText = { fontSize: 13, lineHeight: 15 };
const smallText = { fontSize: 11, lineHeight: 13 };

function ClusterBadge({ count, percentDone, slices }: Look<'cluster'>) {
  const { t } = useTranslation();
  const spoken = [t('common.parcels', { count })];
  if (percentDone !== null) spoken.push(t('common.percentCompleted', { percent: `${percentDone}%` }));
  const startOf = (index: number) => slices.slice(0, index).reduce((sum, [, share]) => sum + share, 0);
  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join(', ')}
      testID="map-cluster"
      className="items-center justify-center rounded-full bg-page"
      style={clusterBox}
    >
      <Svg {...clusterBox} style={{ position: 'absolute' }}>
        {slices.map(([colour, share], index) => (
          <Circle
            key={colour}
            cx={MIDDLE}
            cy={MIDDLE}
            r={RING_RADIUS}
            fill="none"
            stroke={colour}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
            transform={`rotate(${startOf(index) * 360 - 90} ${MIDDLE} ${MIDDLE})`}
          />
        ))}
      </Svg>
      <Text bold allowFontScaling={false} style={countText}>
        {formatNumber(count)}
      </Text>
      {percentDone !== null && (
        <Text tone="secondary" allowFontScaling={false} style={smallText}>
          {`${percentDone}%`}
        </Text>
      )}
    </View>
  );
}

function LabelBadge({ code, status, raised }: Look<'label'>) {
  return (
    <View className={raised ? 'pb-3' : ''} testID="map-label">
      <View className="max-w-[120px] flex-row items-center gap-1 rounded-full bg-page/90 px-1 py-0.5">
        {status && status !== 'pending' && <StatusIcon status={status} size={14} />}
        <Text bold numberOfLines={1} allowFontScaling={false} className="shrink" style={smallText}>
          {code}
        </Text>
      </View>
    </View>
  );
}

function TeammateBadge({ name, heading }: Look<'teammate'>) {
  return (
    <View className="items-center" testID="map-teammate">
      <View className="max-w-40 flex-row items-center gap-1 rounded-full bg-ink py-1 pl-1.5 pr-2.5">
        <View style={{ transform: [{ rotate: `${heading ?? 0}deg` }] }}>
          <Icon name={heading === null ? 'account' : 'navigation'} size={16} tone="page" />
        </View>
        <Text
          variant="label"
          bold
          tone="page"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {name}
        </Text>
      </View>
      <Svg width={12} height={8}>
        <Path d="M0 0H12L6 8Z" fill={colors.ink} />
      </Svg>
    </View>
  );
}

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
    case 'teammate':
      return <TeammateBadge {...look} />;
    case 'own':
      return <OwnBadge />;
    case 'pin':
      return <PinBadge />;
  }
}
