import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name, large = false }: { name: string; large?: boolean }) {
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${large ? 'h-14 w-14 bg-ink' : 'h-11 w-11 bg-tint'}`}
    >
      <Text variant={large ? 'title' : 'heading'} tone={large ? 'page' : 'ink'} maxFontSizeMultiplier={1.4}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

/** Filled when online and hollow when not, so that colour is not the only sign. */
export function OnlineDot({ online }: { online: boolean }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(online ? 'common.online' : 'common.offline')}
      className={`h-2.5 w-2.5 rounded-full ${online ? 'bg-success' : 'border-2 border-muted'}`}
    />
  );
}
