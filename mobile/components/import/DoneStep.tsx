import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/common';
import { Counts, RowFindings } from './Findings';
import { StepFrame } from './StepFrame';
import type { StepProps } from './use-import';

export function DoneStep({ flow, result }: StepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('import.saved', { count: result.created + result.updated });
  return (
    <StepFrame
      flow={flow}
      next={{ label: t('common.done'), onPress: () => navigation.goBack() }}
      layout="fill"
    >
      <RowFindings
        errors={result.errors}
        above={
          <>
            <EmptyState
              icon="check"
              title={title}
              message={t(result.errors.length > 0 ? 'import.fixAndRepeat' : 'import.allSaved')}
            >
              <Button variant="outline" label={t('import.another')} onPress={() => flow.goTo('file')} />
            </EmptyState>
            <Counts result={result} />
          </>
        }
      />
    </StepFrame>
  );
}
