import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, Text } from '@/components/common';
import { colors } from '@/theme/tokens';
import { badgeText } from './scene/boxes';
import type { Look } from './scene/scene';

export function TeammatesBadge({ people }: Look<'teammates'>) {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <View className="items-center gap-0.5">
        {people.map(({ name, heading, ageSeconds }, at) => (
          <View
            key={at}
            testID="map-teammate"
            className={`max-w-[200px] flex-row items-center gap-1 rounded-full py-1 pl-1.5 pr-2.5 ${ageSeconds ? 'bg-hint' : 'bg-ink'}`}
          >
            <View style={{ transform: [{ rotate: `${heading ?? 0}deg` }] }}>
              <Icon name={heading === null ? 'account' : 'navigation'} size={16} tone="page" />
            </View>
            <Text
              bold
              tone="page"
              numberOfLines={1}
              allowFontScaling={false}
              className="shrink"
              style={badgeText.medium}
            >
              {name}
            </Text>
            {!!ageSeconds && (
              <Text tone="page" allowFontScaling={false} style={badgeText.medium}>
                {t('map.secondsAgo', { seconds: ageSeconds })}
              </Text>
            )}
          </View>
        ))}
      </View>
      <Svg width={12} height={8}>
        <Path d="M0 0H12L6 8Z" fill={people.at(-1)?.ageSeconds ? colors.hint : colors.ink} />
      </Svg>
    </View>
  );
}
