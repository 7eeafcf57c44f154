import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from './DateField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

/** A field's props, with its value and error taken from react-hook-form. */
type Bound<Props, Values extends FieldValues, Parsed> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps<unknown>, Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<unknown>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
