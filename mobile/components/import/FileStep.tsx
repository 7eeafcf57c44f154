import { limits } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice } from '@/components/common';
import { StepFrame } from './StepFrame';
import type { ImportFlow } from './use-import';

export function FileStep({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  return (
    <StepFrame
      flow={flow}
      next={{ label: t('import.choose'), icon: 'folder-open-outline', onPress: flow.pick }}
    >
      <EmptyState icon="file-excel-outline" title={t('import.introTitle')} message={t('import.intro')}>
        <Button variant="outline" icon="download" label={t('import.template')} onPress={flow.shareTemplate} />
      </EmptyState>
      <Notice
        message={t('import.limits', { rows: limits.importRows, megabytes: limits.importBytes / 1024 ** 2 })}
      />
    </StepFrame>
  );
}
