import { zodResolver } from '@hookform/resolvers/zod';
import { historyFilterSchema, type HistoryFilter } from '@pestwork/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormDateField, FormSheet } from '@/components/common';
import { z } from 'zod';

type Days = Pick<HistoryFilter, 'from' | 'to'>;

const typedDay = z.string().transform((day) => day || undefined);
const formSchema = z
  .object({ from: typedDay, to: typedDay })
  .transform((days): HistoryFilter => days)
  .pipe(historyFilterSchema);

interface Props {
  days: Days;
  onPick: (days: Days) => void;
  onClose: () => void;
}

export function PeriodSheet({ days, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { from: days.from ?? '', to: days.to ?? '' },
  });
  return (
    <FormSheet
      title={t('history.date')}
      submitLabel={t('history.apply')}
      onSubmit={handleSubmit(({ from, to }) => onPick({ from, to }))}
      onClose={onClose}
    >
      <FormDateField control={control} name="from" label={t('history.from')} clearable />
      <FormDateField control={control} name="to" label={t('history.to')} clearable />
      <Button
        variant="link"
        label={t('history.allDates')}
        onPress={() => onPick({ from: undefined, to: undefined })}
      />
    </FormSheet>
  );
}
