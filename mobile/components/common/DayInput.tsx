import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { colors } from '@/theme/tokens';
import { Button } from './Button';
import { dayText, fromCalendarDate, toCalendarDate, type DayInputProps } from './calendar-day';
import { FieldButton } from './FieldFrame';
import { Sheet } from './Sheet';

/** iOS reports a change on turning the month wheel too, so the choice waits for Done. */
export function DayInput({ day, withTime, onPick, ...field }: DayInputProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [marked, setMarked] = useState<Date | null>(null);

  function finish(date: Date) {
    setMarked(null);
    onPick(fromCalendarDate(date, withTime));
  }

  return (
    <>
      <FieldButton
        {...field}
        text={dayText(day, format)}
        icon="calendar-blank"
        onPress={() => setMarked(toCalendarDate(day))}
      />
      {marked && (
        <Sheet title={field.label} onClose={() => setMarked(null)}>
          <DateTimePicker
            mode={withTime ? 'datetime' : 'date'}
            display="inline"
            value={marked}
            onValueChange={(_, date) => setMarked(date)}
            locale={format.language}
            accentColor={colors.brand}
            themeVariant="light"
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('common.done')} onPress={() => finish(marked)} />
        </Sheet>
      )}
    </>
  );
}
