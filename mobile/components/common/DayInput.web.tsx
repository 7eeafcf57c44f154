import type { DayInputProps } from './calendar-day';
import { fieldBox } from './FieldFrame';

export function DayInput({ label, day, withTime, onPick, invalid }: DayInputProps) {
  return (
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      aria-invalid={invalid}
      min={withTime ? '2000-01-01T00:00' : '2000-01-01'}
      max={withTime ? '2099-12-31T23:59' : '2099-12-31'}
      value={day}
      onChange={(event) => onPick(event.target.value)}
      className={`w-full min-w-0 px-4 font-regular text-[1rem] text-ink ${fieldBox(invalid)}`}
    />
  );
}
