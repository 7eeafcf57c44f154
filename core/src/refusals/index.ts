import { accessRefusals } from './access';
import { fileRefusals } from './files';
import { projectRefusals } from './projects';
import { workRefusals } from './work';

/** Every way the API says no: its HTTP status and its English message. */
export const refusals = { ...accessRefusals, ...projectRefusals, ...workRefusals, ...fileRefusals };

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
