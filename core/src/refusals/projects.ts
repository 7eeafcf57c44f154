import { limits } from '../limits';
import { formatNumber } from '../rules/format-number';
import type { RefusalEntries } from './entries';

export const projectRefusals = {
  assignee_not_member: [422, 'Parcels can be assigned to members only.'],
  code_taken: [422, 'Another parcel in this project has this code.'],
  no_parcels_to_copy: [422, 'There is no parcel to copy, so the new project would be empty.'],
  pilot_never_member: [422, 'Work can be recorded only for a present or past member of this project.'],
  request_id_reused: [422, 'This requestId was already used for a different request.'],
  time_in_future: [422, 'The time of spraying cannot be in the future.'],
  parcel_has_work: [422, 'A parcel with recorded work cannot be removed.'],
  project_full: [422, `A project holds up to ${formatNumber(limits.parcelsPerProject)} parcels.`],
} as const satisfies RefusalEntries;
