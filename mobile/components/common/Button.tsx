import { useDeferredValue } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { colors, shadows } from '@/theme/tokens';
import { BrandFill } from './BrandFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useSinglePress } from './use-single-press';

const variants = {
  primary: { box: 'bg-brand px-4', tone: 'page', disabledBox: 'bg-track px-4' },
  danger: { box: 'bg-danger px-4', tone: 'page', disabledBox: 'bg-track px-4' },
  outline: { box: 'border border-ink bg-page px-4', tone: 'ink', disabledBox: 'border border-muted px-4' },
  dangerOutline: {
    box: 'border border-danger px-4',
    tone: 'danger',
    disabledBox: 'border border-muted px-4',
  },
  link: { box: 'px-2', tone: 'brand', disabledBox: 'px-2' },
} as const;

const heights = { small: 'min-h-target', regular: 'min-h-field', large: 'min-h-16' };

interface Props {
  label: string;
  /** Return the promise of async work: the button is then busy, and deaf, until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof variants;
  size?: keyof typeof heights;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone is ambiguous. */
  spokenLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({ label, onPress, variant = 'primary', size = 'regular', icon, ...props }: Props) {
  const { press, running } = useSinglePress(onPress);
  // What the action changes is drawn first, and a quick one never shows as busy.
  const busy = useDeferredValue(running) || props.busy;
  const look = variants[variant];
  const tone = props.disabled ? 'hint' : look.tone;
  const box = props.disabled ? look.disabledBox : look.box;
  return (
    <Pressable
      role="button"
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={props.disabled || busy}
      onPress={press}
      testID={props.testID}
      className={`min-w-target flex-row flex-wrap content-center items-center justify-center gap-x-2 overflow-hidden rounded-full py-0.5 active:opacity-70 ${heights[size]} ${box} ${props.className ?? ''}`}
    >
      {variant === 'primary' && !props.disabled && <BrandFill />}
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant={size === 'large' ? 'heading' : 'body'} bold tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

const roundLooks = {
  tint: { box: 'h-target w-target bg-tint', tone: 'ink', size: 24, shadow: undefined },
  plain: { box: 'h-target w-target', tone: 'secondary', size: 22, shadow: undefined },
  floating: { box: 'h-target w-target bg-page', tone: 'ink', size: 24, shadow: shadows.floating },
  strong: { box: 'h-target w-target bg-ink', tone: 'page', size: 22, shadow: undefined },
  add: { box: 'h-16 w-16 bg-ink', tone: 'page', size: 32, shadow: shadows.floating },
} as const;

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'disabled' | 'className' | 'testID'> {
  icon: IconName;
  variant?: keyof typeof roundLooks;
  /** A count on the rim; 0 shows nothing. Say it in the label too. */
  badge?: number;
}

export function IconButton({ icon, label, onPress, variant = 'tint', badge = 0, ...props }: IconButtonProps) {
  const { press, running } = useSinglePress(onPress);
  const look = roundLooks[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={props.disabled || running}
      onPress={press}
      testID={props.testID}
      style={look.shadow}
      className={`items-center justify-center rounded-full active:opacity-70 ${look.box} ${props.className ?? ''}`}
    >
      <Icon name={icon} size={look.size} tone={props.disabled ? 'muted' : look.tone} />
      {badge > 0 && (
        <Text
          variant="label"
          bold
          tone="page"
          aria-hidden
          className="absolute -right-1 -top-1 min-w-5 overflow-hidden rounded-full bg-brand px-1.5 py-px text-center"
        >
          {badge > 99 ? '99+' : badge}
        </Text>
      )}
    </Pressable>
  );
}

/** Pass it to `Screen` as `floating`. */
export function AddButton(props: Pick<Props, 'label' | 'onPress'>) {
  return <IconButton icon="plus" variant="add" {...props} />;
}
