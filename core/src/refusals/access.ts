import { fairShares } from '../fair-shares';
import { formatNumber } from '../rules/format-number';
import type { RefusalEntries } from './entries';

export const accessRefusals = {
  invalid_input: [400, 'The request is not valid.'],
  not_signed_in: [401, 'Sign in to continue.'],
  wrong_password: [401, 'The password is not right.'],
  not_member: [403, 'You are not a member of this project.'],
  not_found: [404, 'That no longer exists.'],
  unknown_account: [404, 'No account has this e-mail address.'],
  too_large: [413, `A request can be up to ${fairShares.requestBytes / 1024 ** 2} MB. Send it in parts.`],
  owner_only: [422, 'Only the project owner can do this.'],
  current_password_wrong: [422, 'The current password is not right.'],
  invalid_code: [422, 'This code does not work. Ask the owner for a new one.'],
  already_member: [422, 'That person is already a member.'],
  owner_cannot_leave: [422, 'The owner cannot leave the project.'],
  location_sharing_off: [422, 'Location sharing is turned off.'],
  code_of_other_project: [422, 'This code is for another project. Ask the owner for the code of this one.'],
  invitation_accepted: [
    422,
    'That person has already joined. Remove them from the members to end their access.',
  ],
  invited_too_often: [
    422,
    `You can have up to ${fairShares.invitationsToOnePerson} open invitations to one address. Send a shared code instead.`,
  ],
  too_many_invitations: [
    422,
    `A project can make up to ${fairShares.invitationsPerProject} invitations a week.`,
  ],
  too_many_projects: [
    422,
    `An account can own up to ${formatNumber(fairShares.projectsPerAccount)} projects. Delete one that you no longer need.`,
  ],
  account_full: [
    422,
    `An account's projects can hold up to ${fairShares.storageMbPerAccount} MB. Delete one that you no longer need.`,
  ],
  sent_too_much: [
    429,
    `An account can send up to ${fairShares.sentMbPerAccountADay} MB a day, files aside. Send the rest tomorrow.`,
  ],
  added_too_much: [
    429,
    `An account can add up to ${formatNumber(fairShares.addedMbPerAccountADay)} MB a day to its projects. Add the rest tomorrow.`,
  ],
  too_many_jobs: [
    429,
    `An account can have up to ${fairShares.heavyJobsPerAccount} imports, exports or other large jobs under way. Wait for them to finish.`,
  ],
  too_many_sign_ups: [
    429,
    `Up to ${fairShares.signUpsPerAddressAnHour} accounts an hour can be made from one network. Try later, or from another network.`,
  ],
  too_many_sign_ins: [
    429,
    `Up to ${fairShares.passwordChecksPerAddress} people can sign in at once from one network. Try again in a moment.`,
  ],
  too_many_tries: [429, 'Too many tries. Wait up to 15 minutes and try again.'],
  server_fault: [500, 'The server failed. Try again.'],
  storage_unavailable: [503, 'The server cannot reach its storage right now. Try again.'],
} as const satisfies RefusalEntries;
