import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  /** The quiet outline of finished or secondary things. */
  muted?: boolean;
  /** A card that can be pressed must hold no other control. */
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function Card({ muted = false, onPress, className = '', ...rest }: CardProps) {
  const box = `rounded-xl border bg-page p-3.5 ${muted ? 'border-muted' : 'border-outline'} ${className}`;
  if (!onPress) return <View className={box} {...rest} />;
  return <Pressable role="button" onPress={onPress} className={`${box} active:bg-tint`} {...rest} />;
}

interface SectionTitleProps {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function SectionTitle({ title, count, action }: SectionTitleProps) {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Text role="heading" aria-level={2} bold className="shrink">
        {title}
        {count !== undefined && <Text bold tone="secondary">{` (${formatNumber(count)})`}</Text>}
      </Text>
      {action}
    </View>
  );
}
