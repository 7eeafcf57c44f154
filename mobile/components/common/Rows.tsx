import Checkbox from 'expo-checkbox';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { unreachable } from './unreachable';
import { useSinglePress } from './use-single-press';

const row = 'min-h-14 flex-row items-center gap-3 py-2 active:opacity-70';

interface Wording {
  label: string;
  detail?: string;
}

function RowText({ label, detail, tone = 'ink' }: Wording & { tone?: 'ink' | 'danger' | 'hint' }) {
  return (
    <View className="flex-1">
      <Text tone={tone}>{label}</Text>
      {!!detail && (
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

function RowIcon({ name, danger }: { name: IconName; danger?: boolean }) {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${danger ? 'bg-danger-tint' : 'bg-tint'}`}
    >
      <Icon name={name} size={20} tone={danger ? 'danger' : 'ink'} />
    </View>
  );
}

/** Only the picture of a tick box: the row around it is the control. */
export function TickBox({ checked }: { checked: boolean }) {
  return (
    <View className="pointer-events-none" {...unreachable(true)}>
      <Checkbox
        value={checked}
        color={checked ? colors.ink : colors.secondary}
        style={{ width: 24, height: 24, borderRadius: 6 }}
      />
    </View>
  );
}

interface ToggleProps extends Wording {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
}

export function CheckRow({
  checked,
  onChange,
  disabled,
  leading,
  ...wording
}: ToggleProps & { leading?: ReactNode }) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={row}
    >
      <TickBox checked={checked} />
      {leading}
      <RowText {...wording} tone={disabled ? 'hint' : 'ink'} />
    </Pressable>
  );
}

export function SwitchRow({
  checked,
  onChange,
  disabled,
  icon,
  ...wording
}: ToggleProps & { icon: IconName }) {
  const { press, running } = useSinglePress(() => onChange(!checked));
  return (
    <Pressable
      role="switch"
      aria-checked={checked}
      disabled={disabled || running}
      onPress={press}
      className={row}
    >
      <RowIcon name={icon} />
      <RowText {...wording} />
      <View className="pointer-events-none" {...unreachable(true)}>
        <Switch value={checked} color={colors.brand} />
      </View>
    </Pressable>
  );
}

interface MenuRowProps extends Wording {
  onPress: () => unknown;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  /** Stands in for the chevron. */
  trailing?: ReactNode;
}

/** A line of a menu or of Settings. */
export function MenuRow({ onPress, icon, danger, disabled, trailing, ...wording }: MenuRowProps) {
  const { press, running } = useSinglePress(onPress);
  return (
    <Pressable role="button" disabled={disabled || running} onPress={press} className={row}>
      {icon && <RowIcon name={icon} danger={danger} />}
      <RowText {...wording} tone={disabled ? 'hint' : danger ? 'danger' : 'ink'} />
      {trailing === undefined ? <Icon name="chevron-right" tone="muted" /> : trailing}
    </Pressable>
  );
}
