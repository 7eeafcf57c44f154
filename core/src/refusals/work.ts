import { limits } from '../limits';
import type { RefusalEntries } from './entries';

export const workRefusals = {
  stale_version: [409, 'Updated by another member – review and retry'],
  illegal_transition: [422, 'The parcel cannot move to that status from its current one.'],
  not_assignee: [422, 'This parcel is assigned to another member.'],
  reason_required: [422, `Give a reason of 1–${limits.reason} characters.`],
  predecessor_refused: [422, 'An earlier change to this parcel was refused.'],
  action_id_reused: [422, 'This actionId was already used for a different change.'],
} as const satisfies RefusalEntries;
