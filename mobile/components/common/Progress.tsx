import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useFormat } from '@/i18n/use-format';
import { colors, statusColors } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

function useSpokenProgress(percent: number) {
  const { t } = useTranslation();
  const figure = useFormat().percent(percent);
  const label = t('common.percentCompleted', { percent: figure });
  return { figure, spoken: { accessible: true, role: 'img', 'aria-label': label } as const };
}

interface RingProps {
  percent: number;
  size?: number;
  /** With nothing to spray, 0% would read as work not begun. */
  allExcluded?: boolean;
}

export function ProgressRing({ percent, size = 68, allExcluded }: RingProps) {
  const { figure, spoken } = useSpokenProgress(percent);
  const fontSize = Math.round(size / 4.8);
  return (
    <View {...(allExcluded ? { 'aria-hidden': true } : spoken)}>
      <CircularProgress
        size={size}
        width={Math.round(size / 11)}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={statusColors.completed}
        backgroundColor={colors.track}
      >
        {() => (
          <Text bold allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
            {allExcluded ? '–' : figure}
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}

export function ProgressBar({ percent }: { percent: number }) {
  const { spoken } = useSpokenProgress(percent);
  return (
    <View {...spoken} className="h-2 overflow-hidden rounded-full bg-track">
      <View className="h-2 rounded-full bg-status-completed" style={{ width: `${percent}%` }} />
    </View>
  );
}

/** Goes beside a figure that counts changes which the server does not have yet. */
export function UnsentMark() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="cloud-upload-outline" size={16} tone="warning" />
      <Text variant="label" tone="warning" className="shrink">
        {t('common.includesUnsent')}
      </Text>
    </View>
  );
}
