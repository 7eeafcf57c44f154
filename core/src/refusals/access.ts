import type { RefusalEntries } from './entries';

export const accessRefusals = {
  invalid_input: [400, 'The request is not valid.'],
  not_signed_in: [401, 'Sign in to continue.'],
  wrong_password: [401, 'The password is not right.'],
  not_member: [403, 'You are not a member of this project.'],
  not_found: [404, 'That no longer exists.'],
  unknown_account: [404, 'No account has this e-mail address.'],
  too_large: [413, 'The request is too large.'],
  owner_only: [422, 'Only the project owner can do this.'],
  current_password_wrong: [422, 'The current password is not right.'],
  invalid_code: [422, 'This code does not work. Ask the owner for a new one.'],
  already_member: [422, 'That person is already a member.'],
  owner_cannot_leave: [422, 'The owner cannot leave the project.'],
  location_sharing_off: [422, 'Location sharing is turned off.'],
  too_many_tries: [429, 'Too many tries. Wait a few minutes and try again.'],
  server_fault: [500, 'The server failed. Try again.'],
  storage_unavailable: [503, 'The server cannot reach its storage right now. Try again.'],
} as const satisfies RefusalEntries;
