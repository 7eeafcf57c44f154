import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { Option } from './Pill';
import { SelectInput } from './SelectInput';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Values may be of any type, null included: the native picker only ever sees their places. */
export function SelectField<Value>({ options, value, onChange, ...field }: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const isListed = options.some((option) => option.value === value);
  const shown = isListed ? options : [{ value, label: t('common.choose') }, ...options];
  return (
    <FieldFrame {...field}>
      <SelectInput
        label={field.label}
        labels={shown.map((option) => option.label)}
        index={shown.findIndex((option) => option.value === value)}
        onPick={(index) => shown[index] && onChange(shown[index].value)}
        invalid={!!field.error}
      />
    </FieldFrame>
  );
}
