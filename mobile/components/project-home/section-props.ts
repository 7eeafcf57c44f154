import type { Project } from '@pestwork/core';
import type { ParcelView } from '@/hooks/use-figures';

export interface SectionProps {
  project: Project;
  view: ParcelView;
}
