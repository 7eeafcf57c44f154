import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, SectionTitle } from '@/components/common';
import { useFormat } from '@/i18n/use-format';
import { daysOfView } from '@/store/project-figures';
import { FigureRow } from './FigureRow';
import type { SectionProps } from './section-props';
import { useHomeLinks } from './use-home-links';

const DAYS_AT_A_TIME = 7;

export function DailyAreas({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { showParcels } = useHomeLinks(project.id);
  const [shown, setShown] = useState(DAYS_AT_A_TIME);
  const days = daysOfView(view);
  if (days.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t('projectHome.perDay')} />
      {days.slice(0, shown).map(({ day, ...figures }) => (
        <FigureRow
          key={day}
          icon={<Icon name="calendar-check-outline" tone="secondary" />}
          label={format.shortDay(day)}
          {...figures}
          onPress={() => showParcels({ statuses: ['completed'], completedOn: day })}
        />
      ))}
      {days.length > shown && (
        <Button
          variant="link"
          size="small"
          label={t('projectHome.showMore')}
          onPress={() => setShown(shown + DAYS_AT_A_TIME)}
        />
      )}
    </View>
  );
}
