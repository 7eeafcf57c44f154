import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { DayInput } from './DayInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (day: string) => void;
  clearable?: boolean;
}

export function DateField({ value, onChange, clearable, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const { label } = field;
  return (
    <FieldFrame {...field}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <DayInput label={label} day={value} onPick={onChange} invalid={!!field.error} />
        </View>
        {clearable && !!value && (
          <IconButton icon="close" label={t('common.clearField', { label })} onPress={() => onChange('')} />
        )}
      </View>
    </FieldFrame>
  );
}
