import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusIcon, Text } from '@/components/common';
import { badgeText } from './scene/boxes';
import type { Look, Warning } from './scene/scene';

const marks = {
  caution: { sign: '!', frame: 'border border-ink bg-caution' },
  reported: { sign: '?', frame: 'border-2 border-success bg-page' },
} satisfies Record<Warning, object>;

function WarningMark({ warning }: { warning: Warning }) {
  const { t } = useTranslation();
  const { sign, frame } = marks[warning];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`map.${warning}`)}
      testID={`map-${warning}`}
      className={`h-5 w-5 items-center justify-center rounded-full ${frame}`}
    >
      <Text bold allowFontScaling={false} style={badgeText.medium}>
        {sign}
      </Text>
    </View>
  );
}

/** Signs stand above the lot, because paddies are narrow and long. */
export function LabelBadge({ text, status, warnings, raised }: Look<'label'>) {
  const icon = !!text && !!status && status !== 'pending' && <StatusIcon status={status} size={16} />;
  return (
    <View className={`items-center gap-0.5 ${raised ? 'pb-3' : ''}`}>
      {(icon || warnings.length > 0) && (
        <View className="flex-row items-center gap-0.5">
          {warnings.map((warning) => (
            <WarningMark key={warning} warning={warning} />
          ))}
          {icon}
        </View>
      )}
      {!!text && (
        <View testID="map-label" className="rounded-md bg-page/90 px-0.5">
          <Text bold numberOfLines={1} allowFontScaling={false} style={badgeText.medium}>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}
