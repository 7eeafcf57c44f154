import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/theme/tokens';
import { useSinglePress } from './use-single-press';

const readable = 'w-full max-w-readable self-center';

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Stays in view under the content: a form's main button, an action bar. */
  footer?: ReactNode;
  /** Floats at the bottom right. */
  floating?: ReactNode;
  /**
   * `scroll` pads and spaces its children. `fill` leaves both, and scrolling, to a list.
   * `wide` is `fill` without the readable width, for a map.
   */
  layout?: 'scroll' | 'fill' | 'wide';
  /** Pull to refresh, for `scroll`. */
  onRefresh?: () => Promise<unknown>;
}

/** The top inset and the keyboard are handled once, above the navigator. */
export function Screen({ children, header, footer, floating, layout = 'scroll', onRefresh }: Props) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;
  const refresh = useSinglePress(() => onRefresh?.());
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: hasTabBar ? 0 : insets.bottom }}>
      <View className={readable}>{header}</View>
      <View className="flex-1">
        {layout === 'scroll' ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refresh.running}
                  onRefresh={refresh.press}
                  colors={[colors.brand]}
                />
              )
            }
          >
            <View className={`grow gap-4 px-4 pt-2 ${floating ? 'pb-28' : 'pb-6'} ${readable}`}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={`flex-1 ${layout === 'fill' ? readable : ''}`}>{children}</View>
        )}
        {!!floating && (
          <View pointerEvents="box-none" className={`absolute bottom-5 items-end px-4 ${readable}`}>
            {floating}
          </View>
        )}
      </View>
      {!!footer && <View className={`gap-2 px-4 py-3 ${readable}`}>{footer}</View>}
    </View>
  );
}
