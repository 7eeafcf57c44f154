import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common';

export function CautionBox({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View testID="caution" className="flex-row gap-2 rounded-xl bg-cautionGround px-3 py-2.5">
      <View accessible role="img" aria-label={t('parcelSheet.caution')}>
        <Icon name="alert" />
      </View>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  );
}
