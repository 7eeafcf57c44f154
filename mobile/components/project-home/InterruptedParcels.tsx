import { useTranslation } from 'react-i18next';
import { interruptedOfView } from '@/store/project-figures';
import { ParcelExcerpt } from './ParcelExcerpt';
import type { SectionProps } from './section-props';

const MOST_LISTED = 3;

export function InterruptedParcels(props: SectionProps) {
  const { t } = useTranslation();
  const interrupted = interruptedOfView(props.view);
  return (
    <ParcelExcerpt
      {...props}
      title={t('projectHome.interrupted')}
      parcels={interrupted.slice(0, MOST_LISTED)}
      total={interrupted.length}
      filter={{ statuses: ['interrupted'] }}
    />
  );
}
