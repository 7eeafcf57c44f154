import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, sizes } from '@/theme/tokens';
import { IconButton } from './Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

type NativeProps = Omit<TextInputProps, 'style' | 'className' | `${string}Color`>;

interface InputProps extends NativeProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  invalid?: boolean;
  icon?: IconName;
  /** A button inside the right end. */
  trailing?: ReactNode;
  ref?: Ref<NativeInput>;
}

/** The rounded box alone, with its label for screen readers only. */
export function TextBox({ label, value, onChangeText, invalid, icon, trailing, ref, ...input }: InputProps) {
  const { fontScale } = useWindowDimensions();
  // In a sheet, `value` arrives a render late. Showing the old text meanwhile would break a half-typed Hangul syllable.
  const [text, setText] = useState({ given: value, shown: value });
  if (text.given !== value) setText({ given: value, shown: value });
  const height = Math.max(sizes.field, 30 * fontScale);
  return (
    <View className="justify-center">
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={label}
        aria-invalid={invalid}
        value={text.shown}
        onChangeText={(typed) => {
          setText({ given: value, shown: typed });
          onChangeText(typed);
        }}
        error={invalid}
        outlineColor={colors.field}
        activeOutlineColor={colors.ink}
        placeholderTextColor={colors.hint}
        maxFontSizeMultiplier={0}
        outlineStyle={{ borderRadius: sizes.field / 2 }}
        style={{ backgroundColor: colors.field, height: input.multiline ? undefined : height }}
        contentStyle={{ paddingLeft: icon ? 46 : 16, paddingRight: trailing ? sizes.target + 4 : 16 }}
        {...input}
      />
      {icon && (
        <View pointerEvents="none" className="absolute left-4">
          <Icon name={icon} size={20} tone="secondary" />
        </View>
      )}
      {!!trailing && <View className="absolute right-0.5">{trailing}</View>}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<InputProps, 'invalid'>;

export function TextField({ label, optional, hint, error, secureTextEntry, ...input }: TextFieldProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const passwordProps = secureTextEntry && {
    secureTextEntry: !revealed,
    autoCapitalize: 'none' as const,
    autoCorrect: false,
    trailing: (
      <IconButton
        variant="plain"
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <FieldFrame label={label} optional={optional} hint={hint} error={error}>
      <TextBox label={label} invalid={!!error} {...passwordProps} {...input} />
    </FieldFrame>
  );
}

/** `label` is also the placeholder. */
export function SearchBox({ label, value, onChangeText, ...input }: InputProps) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      icon="magnify"
      trailing={value ? clear : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...input}
    />
  );
}
