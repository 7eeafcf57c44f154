import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField, Pill, Text, TextBox } from '@/components/common';
import { problemText } from '@/i18n/messages';
import type { ChangeText, ReasonedStatus } from './use-change-form';

interface Props {
  control: Control<ChangeText>;
}

const presets = {
  interrupted: ['wind', 'rain', 'battery', 'refill', 'fault', 'people', 'bees', 'grower'],
  excluded: ['grower', 'bees', 'organic', 'wires', 'fallow'],
} as const;

export function ReasonPresets({ control, status }: Props & { status: ReasonedStatus }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'reason' });
  return (
    <View className="flex-row flex-wrap gap-2">
      {presets[status].map((preset) => {
        const text = t(`reasonPresets.${preset}`);
        return (
          <Pill
            key={preset}
            label={text}
            selected={field.value === text}
            onPress={() => field.onChange(text)}
          />
        );
      })}
    </View>
  );
}

export function ReasonField({ control, status }: Props & { status: ReasonedStatus }) {
  const { t } = useTranslation();
  return <FormTextField control={control} name="reason" label={t(`parcelSheet.reason.${status}`)} />;
}

export const NoteField = memo(function NoteField({ control }: Props) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'note' });
  const label = t('parcelSheet.note');
  return (
    <View className="gap-1.5">
      <TextBox
        label={label}
        placeholder={label}
        value={value ?? ''}
        onChangeText={onChange}
        invalid={!!error}
      />
      {!!error?.message && (
        <Text variant="detail" tone="danger" role="alert" className="px-1">
          {problemText(t, error.message)}
        </Text>
      )}
    </View>
  );
});
