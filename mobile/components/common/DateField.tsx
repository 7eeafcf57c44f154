import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { DayInput } from './DayInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, followed by `THH:mm` if `withTime`; or empty. */
  value: string;
  withTime?: boolean;
  onChange: (day: string) => void;
  clearable?: boolean;
}

export function DateField({ value, withTime, onChange, clearable, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const { label } = field;
  return (
    <FieldFrame {...field}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <DayInput label={label} day={value} withTime={withTime} onPick={onChange} invalid={!!field.error} />
        </View>
        {clearable && !!value && (
          <IconButton icon="close" label={t('common.clearField', { label })} onPress={() => onChange('')} />
        )}
      </View>
    </FieldFrame>
  );
}
