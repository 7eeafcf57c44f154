import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/common';
import { formatNumber } from '@/i18n/format';
import { colors, statusColors } from '@/theme/tokens';
import { badgeText } from './scene/boxes';
import { CLUSTER_SIZE } from './scene/grid';
import type { Look } from './scene/scene';

interface RingProps {
  size: number;
  thickness: number;
  slices: Look<'cluster'>['slices'];
  children: ReactNode;
}

function Ring({ size, thickness, slices, children }: RingProps) {
  const middle = size / 2;
  const radius = middle - thickness / 2;
  const length = 2 * Math.PI * radius;
  const startOf = (index: number) => slices.slice(0, index).reduce((sum, [, share]) => sum + share, 0);
  return (
    <View className="items-center justify-center rounded-full bg-page" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={{ position: 'absolute' }}>
        {slices.map(([colour, share], index) => (
          <Circle
            key={colour}
            cx={middle}
            cy={middle}
            r={radius}
            fill="none"
            stroke={colour}
            strokeWidth={thickness}
            strokeDasharray={[share * length, length]}
            transform={`rotate(${startOf(index) * 360 - 90} ${middle} ${middle})`}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

function useSpokenBadge(subject: string, percentDone: number | null) {
  const { t } = useTranslation();
  const done = percentDone === null ? [] : [t('common.percentCompleted', { percent: `${percentDone}%` })];
  return { accessible: true, role: 'img', 'aria-label': [subject, ...done].join(', ') } as const;
}

function Percent({ value }: { value: number }) {
  return (
    <Text bold allowFontScaling={false} style={badgeText.small}>
      {`${value}%`}
    </Text>
  );
}

export function ClusterBadge({ count, percentDone, slices }: Look<'cluster'>) {
  const { t } = useTranslation();
  return (
    <View {...useSpokenBadge(t('common.parcels', { count }), percentDone)} testID="map-cluster">
      <Ring size={CLUSTER_SIZE} thickness={6} slices={slices}>
        <Text bold allowFontScaling={false} style={badgeText.medium}>
          {formatNumber(count)}
        </Text>
        {percentDone !== null && <Percent value={percentDone} />}
      </Ring>
    </View>
  );
}

export function VillageBadge({ name, neighbours, percentDone, form }: Look<'village'>) {
  const { t } = useTranslation();
  const spoken = useSpokenBadge(
    neighbours > 0 ? t('map.villages', { name, count: neighbours }) : name,
    percentDone,
  );
  const isWide = form === 'wide' && percentDone !== null;
  const shape = isWide ? 'flex-row gap-1.5 rounded-full p-0.5 pr-3' : 'rounded-lg px-1.5 py-0.5';
  return (
    <View {...spoken} testID="map-village" className={`items-center border border-muted bg-page ${shape}`}>
      {isWide && (
        <Ring
          size={40}
          thickness={4}
          slices={[
            [statusColors.completed, percentDone / 100],
            [colors.track, 1 - percentDone / 100],
          ]}
        >
          <Percent value={percentDone} />
        </Ring>
      )}
      <Text bold allowFontScaling={false} style={isWide ? badgeText.large : badgeText.medium}>
        {neighbours > 0 ? `${name} +${neighbours}` : name}
      </Text>
      {!isWide && percentDone !== null && <Percent value={percentDone} />}
    </View>
  );
}
