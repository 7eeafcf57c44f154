import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { BrandFill } from './BrandFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** `radio` is one of a set, `checkbox` toggles, `button` opens or does something. */
  role?: 'radio' | 'checkbox' | 'button';
  testID?: string;
}

export function Pill({
  label,
  selected = false,
  count,
  leading,
  trailingIcon,
  role = 'radio',
  ...rest
}: Props) {
  const text = count === undefined ? label : `${label} ${formatNumber(count)}`;
  const tone = selected ? 'page' : 'brand';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={text}
      className={`min-h-target min-w-target max-w-full flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full active:opacity-70 ${selected ? 'bg-brand px-[15px]' : 'border border-outline bg-page px-3.5'}`}
      {...rest}
    >
      {selected && <BrandFill />}
      {leading}
      <Text variant="detail" bold tone={tone} className="shrink">
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} tone={tone} />}
    </Pressable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChoiceProps<Value> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few pills, which wrap when the text is large. */
export function PillChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          label={option.label}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
