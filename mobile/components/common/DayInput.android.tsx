import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useFormat } from '@/i18n/use-format';
import { dayText, fromCalendarDate, toCalendarDate, type DayInputProps } from './calendar-day';
import { FieldButton } from './FieldFrame';

export function DayInput({ day, withTime, onPick, ...field }: DayInputProps) {
  const format = useFormat();
  // Android has no one dialog for both, so its clock follows its calendar.
  const ask = (mode: 'date' | 'time', value: Date): void =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_, date) =>
        withTime && mode === 'date' ? ask('time', date) : onPick(fromCalendarDate(date, withTime)),
    });
  const openCalendar = () => ask('date', toCalendarDate(day));
  return <FieldButton {...field} text={dayText(day, format)} icon="calendar-blank" onPress={openCalendar} />;
}
