import type { Project } from '@pestwork/core';
import type { ParcelView } from '@/store/project-figures';

export interface SectionProps {
  project: Project;
  view: ParcelView;
}
