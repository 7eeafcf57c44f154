import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { problemText } from '@/i18n/messages';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Adds "(optional)" to the label. */
  optional?: boolean;
  hint?: string;
  /** A problem name from core, or translated text. */
  error?: string;
}

export function FieldFrame({ label, optional, hint, error, children }: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="detail" className="px-1">
        {optional ? t('common.optional', { label }) : label}
      </Text>
      {children}
      {!!error && (
        <Text variant="detail" tone="danger" role="alert" aria-live="polite" className="px-1">
          {problemText(t, error)}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="label" tone="secondary" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const fieldBox = (invalid: boolean) =>
  `min-h-field rounded-[26px] border bg-field ${invalid ? 'border-danger' : 'border-field'}`;

interface FieldButtonProps {
  label: string;
  /** What is chosen, if anything. */
  text?: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens something to choose from. */
export function FieldButton({ label, text, icon, invalid = false, onPress }: FieldButtonProps) {
  const { t } = useTranslation();
  const shown = text || t('common.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      onPress={onPress}
      className={`flex-row items-center gap-2 px-4 py-2 active:opacity-70 ${fieldBox(invalid)}`}
    >
      <Text tone={text ? 'ink' : 'hint'} className="flex-1">
        {shown}
      </Text>
      <Icon name={icon} size={20} tone="secondary" />
    </Pressable>
  );
}
