import type { Project } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, MenuRow, SectionTitle } from '@/components/common';
import { ShareCodeSheet } from '@/components/members/ShareCodeSheet';
import { useOpen } from './use-open';

const stepsByType = {
  joint: ['import', 'invite', 'assign'],
  individual: ['add', 'import'],
} as const;

/** What an empty project offers. */
export function FirstSteps({ project }: { project: Project }) {
  const { t } = useTranslation();
  const open = useOpen(project.id);
  const [isInviting, setInviting] = useState(false);
  if (project.role !== 'owner') return <EmptyState icon="map-outline" message={t('projectStart.waiting')} />;

  const steps = {
    import: { icon: 'file-excel-outline', onPress: () => open('Import') },
    add: { icon: 'map-marker-plus-outline', onPress: () => open('ParcelForm') },
    invite: { icon: 'key-variant', onPress: () => setInviting(true) },
    assign: { icon: 'call-split', onPress: () => open('Split'), disabled: true, trailing: null },
  } as const;
  return (
    <Card className="gap-1">
      <SectionTitle title={t('projectStart.title')} />
      {stepsByType[project.type].map((step) => (
        <MenuRow
          key={step}
          label={t(`projectStart.${step}`)}
          detail={t(`projectStart.${step}Detail`)}
          {...steps[step]}
        />
      ))}
      {isInviting && <ShareCodeSheet projectId={project.id} onClose={() => setInviting(false)} />}
    </Card>
  );
}
