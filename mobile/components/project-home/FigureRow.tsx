import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/common';
import { useFormat } from '@/i18n/use-format';

interface Props {
  label: string;
  count: number;
  areaM2: number;
  icon?: ReactNode;
  onPress: () => void;
}

/** A count of parcels and their area, which opens those parcels. */
export function FigureRow({ label, count, areaM2, icon, onPress }: Props) {
  const format = useFormat();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-target flex-row items-center gap-2 rounded-lg active:bg-tint"
    >
      {icon}
      <Text className="flex-1">{label}</Text>
      <Text bold>{format.number(count)}</Text>
      <View className="w-[36%] max-w-40">
        <Text variant="detail" className="text-right">
          {format.area(areaM2)}
        </Text>
        <Text variant="label" tone="secondary" className="text-right">
          {format.pyeong(areaM2)}
        </Text>
      </View>
    </Pressable>
  );
}
