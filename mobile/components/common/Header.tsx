import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  /** Instead of going back one screen. */
  onBack?: () => void;
  /** An `IconButton`, usually. */
  right?: ReactNode;
}

export function Header({ title, onBack, right }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-3 py-2">
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Text variant="heading" role="heading" aria-level={1} numberOfLines={2} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-target flex-row justify-end gap-2">{right}</View>
    </View>
  );
}
