export { SplitScreen as Split } from '@/components/assignment/SplitScreen';
export { ImportScreen as Import } from '@/components/import/ImportScreen';
export { MembersScreen as Members } from '@/components/members/MembersScreen';
export { ParcelFormScreen as ParcelForm } from '@/components/parcel-form/ParcelFormScreen';
export { NextRoundScreen as NextRound } from '@/components/project-form/NextRoundScreen';
export { ProjectFormScreen as ProjectForm } from '@/components/project-form/ProjectFormScreen';
export { ReportScreen as Report } from '@/components/report/ReportScreen';
export { ProjectTabs as Project } from './project-tabs';
