import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useFormat } from '@/i18n/use-format';
import { fromCalendarDate, toCalendarDate, type DayInputProps } from './calendar-day';
import { FieldButton } from './FieldFrame';

export function DayInput({ day, onPick, ...field }: DayInputProps) {
  const format = useFormat();
  const openCalendar = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toCalendarDate(day),
      onValueChange: (_, date) => onPick(fromCalendarDate(date)),
    });
  return (
    <FieldButton {...field} text={day && format.day(day)} icon="calendar-blank" onPress={openCalendar} />
  );
}
