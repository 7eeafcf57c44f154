import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';
import { colors, shadows } from '@/theme/tokens';
import { Text } from './Text';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      className="items-center rounded-t-3xl bg-page px-4"
      style={[shadows.rising, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" className="w-full max-w-readable flex-row">
        {state.routes.map((route, index) => {
          const focused = index === state.index;
          const tone = focused ? 'ember' : 'secondary';
          const options = descriptors[route.key]?.options;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={focused}
              aria-label={options?.title}
              onPress={() => navigation.navigate(route.name, route.params)}
              className="min-h-16 flex-1 items-center pb-2 active:opacity-70"
            >
              <View className={`mb-2 h-[3px] w-14 rounded-b-full ${focused ? 'bg-ember' : ''}`} />
              {options?.tabBarIcon?.({ focused, color: colors[tone], size: 26 })}
              <Text variant="label" tone={tone} bold={focused} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {options?.title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
