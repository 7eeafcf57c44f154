import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/theme/tokens';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useToastClearance } from './Toast';

interface Part {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

interface FrameProps extends Part, Pick<ViewProps, 'onLayout'> {
  /** False leaves what is behind, such as the map, bright and usable. */
  modal?: boolean;
}

interface PageProps extends Part {
  /** Stands opposite the title, or under it where there is no room. */
  badge?: ReactNode;
  /** Icon buttons in the title row, before Close. */
  actions?: ReactNode;
  /** Stays above the footer, and gives way only when the content has no room left, as under a keyboard. */
  pinned?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** The panel alone, for a sheet that stays open while one `SheetPage` follows another. */
export function SheetFrame({ title, onLayout, children, ...overlay }: FrameProps) {
  const insets = useSafeAreaInsets();
  const keepToastsAbove = useToastClearance();

  function measure(event: LayoutChangeEvent) {
    keepToastsAbove(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <Overlay label={title} place="bottom" onLayout={measure} {...overlay}>
      <View
        className="shrink rounded-t-3xl bg-page"
        style={[shadows.rising, { paddingBottom: insets.bottom + 12 }]}
      >
        <View className="mt-2 h-1 w-16 self-center rounded-full bg-track" />
        {children}
      </View>
    </Overlay>
  );
}

const shrinksFirst = { flexShrink: 10_000 };

export function SheetPage({ title, onClose, badge, actions, pinned, footer, children }: PageProps) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center pl-4 pr-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-1">
          <Text variant="title" role="heading" aria-level={2} numberOfLines={3} className="shrink">
            {title}
          </Text>
          {badge}
        </View>
        {actions}
        <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} style={shrinksFirst}>
        <View className="gap-3 px-4 pb-1">{children}</View>
      </ScrollView>
      {!!pinned && (
        <ScrollView persistentScrollbar alwaysBounceVertical={false} tabIndex={0} className="max-h-48">
          <View className="gap-2 px-4 pt-1">{pinned}</View>
        </ScrollView>
      )}
      {!!footer && <View className="gap-2 px-4 pt-2">{footer}</View>}
    </>
  );
}

/** It opens without animation: a pilot does this a hundred times a day. */
export function Sheet({
  visible = true,
  modal,
  onLayout,
  ...page
}: FrameProps & PageProps & { visible?: boolean }) {
  if (!visible) return null;
  return (
    <SheetFrame title={page.title} onClose={page.onClose} modal={modal} onLayout={onLayout}>
      <SheetPage {...page} />
    </SheetFrame>
  );
}
