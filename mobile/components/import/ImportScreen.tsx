import type { RootScreenProps } from '@/components/common/routes';
import { useProject } from '@/hooks/use-projects';
import { CheckStep } from './CheckStep';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { useImport } from './use-import';

const steps = { preview: PreviewStep, columns: ColumnsStep, check: CheckStep, done: DoneStep };

export function ImportScreen({ route }: RootScreenProps<'Import'>) {
  const { projectId } = route.params;
  const { project } = useProject(projectId);
  const flow = useImport(projectId);
  if (flow.step === 'file' || !flow.list) return <FileStep flow={flow} />;
  const Step = steps[flow.step];
  return <Step flow={flow} {...flow.list} isFirstList={!project?.parcelCount} />;
}
