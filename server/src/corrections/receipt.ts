import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { Parcel } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import type { ProjectWrite } from '../ledger/project-write';
import { readClaim, writeClaim, type ClaimedStep } from '../ledger/receipts';
import { witnessTo } from '../ledger/restores';

export type Completion = Pick<Parcel, 'completedBy' | 'completedAt' | 'aircraftId'>;

/** What a correction or a ruling did: enough to do the same again after a restore. */
export interface Deed {
  answeredAt: string;
  steps: ClaimedStep[];
  /** For each step, the completion that it made. What it left out came from a record that may differ now. */
  completions?: (Completion | null)[];
}

const pack = (value: unknown) => deflateRawSync(JSON.stringify(value)).toString('base64url');
const unpack = (text: string): unknown =>
  JSON.parse(inflateRawSync(Buffer.from(text, 'base64url')).toString());

export async function writeReceipt(
  context: ProjectContext,
  write: ProjectWrite,
  request: string,
  deed: Deed,
) {
  const packed = pack(deed.completions ?? []);
  const claim = writeClaim(context, `${request} ${packed}`, { ...deed, refusal: null });
  return [await witnessTo(context, write.changeNumber, write.tx), claim, packed].join('~');
}

/** Gives nothing unless this server gave the receipt for this request. */
export function readReceipt(
  context: ProjectContext,
  request: string,
  receipt?: string | null,
): Deed | undefined {
  if (!receipt) return undefined;
  const [, , packed = ''] = receipt.split('~', 3);
  const claim = readClaim(context, `${request} ${packed}`, receipt);
  return claim && { ...claim, completions: unpack(packed) as Deed['completions'] };
}
