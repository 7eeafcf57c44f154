import { limits } from '../limits';
import { count, type RefusalEntries } from './entries';

export const projectRefusals = {
  assignee_not_member: [422, 'Parcels can be assigned to members only.'],
  code_taken: [422, 'Another parcel in this project has this code.'],
  parcel_has_work: [422, 'A parcel with recorded work cannot be removed.'],
  project_full: [422, `A project holds up to ${count(limits.parcelsPerProject)} parcels.`],
} as const satisfies RefusalEntries;
