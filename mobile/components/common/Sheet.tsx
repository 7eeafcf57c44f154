import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/theme/tokens';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  /** Names the sheet for screen readers, and heads it unless `bare`. */
  title: string;
  onClose: () => void;
  children: ReactNode;
  visible?: boolean;
  /** The content brings its own heading. */
  bare?: boolean;
  /** False leaves what is behind, such as the map, bright and usable. */
  modal?: boolean;
  onLayout?: ViewProps['onLayout'];
  /** Icon buttons in the title row, before Close. */
  actions?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** It opens without animation: a pilot does this a hundred times a day. */
export function Sheet({
  title,
  onClose,
  children,
  visible = true,
  bare,
  actions,
  footer,
  ...overlay
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const handle = <View className="mt-2.5 h-1 w-16 self-center rounded-full bg-track" />;
  return (
    <Overlay label={title} onClose={onClose} place="bottom" {...overlay}>
      <View
        className="shrink rounded-t-3xl bg-page"
        style={[shadows.rising, { paddingBottom: insets.bottom + 12 }]}
      >
        {bare ? (
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            hitSlop={10}
            className="h-7"
          >
            {handle}
          </Pressable>
        ) : (
          <>
            {handle}
            <View className="flex-row items-center gap-2 py-1 pl-4 pr-2">
              <Text variant="title" role="heading" aria-level={2} numberOfLines={3} className="flex-1">
                {title}
              </Text>
              {actions}
              <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
            </View>
          </>
        )}
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View className="gap-3 px-4 pb-1">{children}</View>
        </ScrollView>
        {!!footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
      </View>
    </Overlay>
  );
}
