import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField, IconButton, Pill, Text, TextBox } from '@/components/common';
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

interface NoteProps extends Props {
  /** Beside buttons that save it together with a status. */
  isOptional?: boolean;
  /** Saves the note on its own. Its button shows for as long as there is text that is not saved. */
  onSave?: () => unknown;
}

export const NoteField = memo(function NoteField({ control, isOptional, onSave }: NoteProps) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'note' });
  const label = t(isOptional ? 'parcelSheet.note' : 'notes.add');
  const save = value?.trim() ? onSave : undefined;
  return (
    <View className="gap-1.5">
      <TextBox
        label={label}
        placeholder={label}
        value={value ?? ''}
        onChangeText={onChange}
        invalid={!!error}
        onSubmitEditing={save}
        trailing={save && <IconButton variant="strong" icon="send" label={t('notes.save')} onPress={save} />}
      />
      {!!error?.message && (
        <Text variant="detail" tone="danger" role="alert" className="px-1">
          {problemText(t, error.message)}
        </Text>
      )}
    </View>
  );
});
