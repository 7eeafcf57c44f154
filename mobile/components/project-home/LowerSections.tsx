import type { Parcel } from '@pestwork/core';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createParcelSorter } from '@/components/parcels/parcel-order';
import { ParcelSheet } from '@/components/parcels/ParcelSheet';
import { useParcelsById } from '@/hooks/use-parcels';
import { Breakdown } from './Breakdown';
import { ParcelExcerpt } from './ParcelExcerpt';
import type { SectionProps } from './section-props';

const latestInterrupted = (parcels: readonly Parcel[]) =>
  parcels
    .filter(({ status }) => status === 'interrupted')
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));

export const LowerSections = memo(function LowerSections({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState('');
  const [opened] = useParcelsById(project.id, [openId]);
  const onOpen = useCallback(({ id }: Parcel) => setOpenId(id), []);

  const [sort] = useState(createParcelSorter);
  const { parcels } = view;
  const checklist = useMemo(
    () => (project.type === 'individual' ? sort(parcels, null) : []),
    [project.type, sort, parcels],
  );
  const interrupted = useMemo(() => latestInterrupted(parcels), [parcels]);
  const excerpt = { projectId: project.id, onOpen };
  return (
    <>
      <ParcelExcerpt {...excerpt} title={t('projectHome.checklist')} parcels={checklist} most={30} />
      <Breakdown project={project} view={view} />
      <ParcelExcerpt
        {...excerpt}
        title={t('projectHome.interrupted')}
        parcels={interrupted}
        most={3}
        filter={{ statuses: ['interrupted'] }}
      />
      <ParcelSheet
        projectId={project.id}
        parcel={opened}
        onClose={() => setOpenId('')}
        nextAmong={checklist}
        onNext={onOpen}
      />
    </>
  );
});
