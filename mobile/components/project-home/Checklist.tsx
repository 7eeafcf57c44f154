import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createParcelSorter } from '@/components/parcels/parcel-order';
import { ParcelExcerpt } from './ParcelExcerpt';
import type { SectionProps } from './section-props';

const MOST_LISTED = 30;

export function Checklist(props: SectionProps) {
  const { t } = useTranslation();
  const { parcels } = props.view;
  const [sort] = useState(createParcelSorter);
  const first = useMemo(() => sort(parcels, null).slice(0, MOST_LISTED), [sort, parcels]);
  return (
    <ParcelExcerpt
      {...props}
      title={t('projectHome.checklist')}
      parcels={first}
      total={parcels.length}
      filter={{}}
    />
  );
}
