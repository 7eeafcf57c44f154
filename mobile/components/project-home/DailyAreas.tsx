import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, SectionTitle } from '@/components/common';
import { useFormat } from '@/i18n/use-format';
import { daysOfView } from '@/store/project-figures';
import { FigureRow } from './FigureRow';
import type { SectionProps } from './section-props';
import { useHomeLinks } from './use-home-links';
import { useShowMore } from './use-show-more';

const DAYS_AT_A_TIME = 7;

export function DailyAreas({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { showParcels } = useHomeLinks(project.id);
  const days = daysOfView(view);
  const { shown, moreButton } = useShowMore(days, DAYS_AT_A_TIME);
  if (days.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t('projectHome.perDay')} />
      {shown.map(({ day, ...figures }) => (
        <FigureRow
          key={day}
          icon={<Icon name="calendar-check-outline" tone="secondary" />}
          label={format.shortDay(day)}
          {...figures}
          onPress={() => showParcels({ statuses: ['completed'], completedOn: day })}
        />
      ))}
      {moreButton}
    </View>
  );
}
