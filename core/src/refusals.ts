import { limits } from './limits';

const count = (value: number) => value.toLocaleString('en-US');

/** Every way the API says no: its HTTP status and its English message. */
export const refusals = {
  invalid_input: [400, 'The request is not valid.'],
  not_signed_in: [401, 'Sign in to continue.'],
  wrong_password: [401, 'The password is not right.'],
  not_member: [403, 'You are not a member of this project.'],
  not_found: [404, 'That no longer exists.'],
  unknown_account: [404, 'No account has this e-mail address.'],
  stale_version: [409, 'Updated by another member – review and retry'],
  too_large: [413, 'The request is too large.'],
  file_too_large: [
    413,
    `A file can be up to ${limits.importBytes / 1024 ** 2} MB. Split the list into several files.`,
  ],
  too_many_rows: [
    413,
    `A file can hold up to ${count(limits.importRows)} parcels. Split the list into several files.`,
  ],
  file_too_complex: [413, 'This workbook is too heavy to read. Copy the parcel list into a new workbook.'],
  file_is_xls: [400, 'This is an old .xls file. Save it as an Excel workbook (.xlsx).'],
  file_is_csv: [400, 'This is a CSV or text file. Open it and save it as an Excel workbook (.xlsx).'],
  file_protected: [400, 'This file is password-protected. Save a copy without the password.'],
  file_not_xlsx: [400, 'This is not an .xlsx file. Save the list as an Excel workbook (.xlsx).'],
  file_damaged: [400, 'This file is damaged. Open it in a spreadsheet program and save it again.'],
  file_empty: [400, 'This file is empty. Choose the file that holds the parcel list.'],
  mapping_incomplete: [422, 'Choose a column for each needed field.'],
  illegal_transition: [422, 'The parcel cannot move to that status from its current one.'],
  not_assignee: [422, 'This parcel is assigned to another member.'],
  owner_only: [422, 'Only the project owner can do this.'],
  reason_required: [422, `Give a reason of 1–${limits.reason} characters.`],
  predecessor_refused: [422, 'An earlier change to this parcel was refused.'],
  action_id_reused: [422, 'This actionId was already used for a different change.'],
  current_password_wrong: [422, 'The current password is not right.'],
  invalid_code: [422, 'This code does not work. Ask the owner for a new one.'],
  already_member: [422, 'That person is already a member.'],
  owner_cannot_leave: [422, 'The owner cannot leave the project.'],
  assignee_not_member: [422, 'Parcels can be assigned to members only.'],
  code_taken: [422, 'Another parcel in this project has this code.'],
  parcel_has_work: [422, 'A parcel with recorded work cannot be removed.'],
  project_full: [422, `A project holds up to ${count(limits.parcelsPerProject)} parcels.`],
  location_sharing_off: [422, 'Location sharing is turned off.'],
  export_too_large: [422, `An export holds up to ${count(limits.exportRows)} rows. Narrow the filter.`],
  nothing_to_report: [422, 'No parcel was completed in this period.'],
  too_many_tries: [429, 'Too many tries. Wait a few minutes and try again.'],
  server_fault: [500, 'The server failed. Try again.'],
  storage_unavailable: [503, 'The server cannot reach its storage right now. Try again.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof refusals;

export const isRefusalCode = (code: unknown): code is RefusalCode =>
  typeof code === 'string' && Object.hasOwn(refusals, code);

interface RefusalDetails {
  message?: string;
  /** A field problem (see `describeProblem`) for each field at fault. */
  fields?: Record<string, string>;
  /** Sent beside `error` in the reply, such as the server's copy of a parcel. */
  beside?: Record<string, unknown>;
}

/** Thrown by the server and the stand-in, and again by the HTTP client on the other side. */
export class Refusal extends Error {
  readonly status: number;
  readonly fields: RefusalDetails['fields'];
  readonly beside: RefusalDetails['beside'];

  constructor(
    readonly code: RefusalCode,
    details: RefusalDetails = {},
  ) {
    super(details.message ?? refusals[code][1]);
    this.status = refusals[code][0];
    this.fields = details.fields;
    this.beside = details.beside;
  }

  toReply() {
    return { error: { code: this.code, message: this.message, fields: this.fields }, ...this.beside };
  }
}
