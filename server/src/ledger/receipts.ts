import { createHmac, timingSafeEqual } from 'node:crypto';
import type { LostAnswer, RefusalCode, Status } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import type { MarkedWrite } from './project-write';
import { placeBeside, type Trailed } from './trail';

// A receipt is `witness~claim`, both signed. The witness says that a write of the project was made, so a
// database without it has been put back in time. The claim says what an action or correction did in it.

const SIGNATURE_LENGTH = 16;
/** Padded, so that receipts sort as text. */
const NUMBER_DIGITS = 10;

type Signer = Pick<ProjectContext, 'receiptKey' | 'projectId'>;

const signatureOf = ({ receiptKey, projectId }: Signer, about: string, text: string) =>
  createHmac('sha256', receiptKey)
    .update(`${projectId}\n${text}\n${about}`)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH);

function sign(signer: Signer, about: string, fields: readonly (string | number | null)[]) {
  const text = fields.join('.');
  return `${text}.${signatureOf(signer, about, text)}`;
}

function isSigned(signer: Signer, about: string, signed: string) {
  const given = Buffer.from(signed.slice(-SIGNATURE_LENGTH));
  const expected = Buffer.from(signatureOf(signer, about, signed.slice(0, -SIGNATURE_LENGTH - 1)));
  return given.length === expected.length && timingSafeEqual(given, expected);
}

const writeTime = (time: string) => Date.parse(time).toString(36);
const readTime = (text: string) => new Date(parseInt(text, 36)).toISOString();

export const databaseTagOf = (databaseId: string) => databaseId.slice(0, 6);

export const witnessOf = (context: ProjectContext, { changeNumber, mark }: Omit<MarkedWrite, 'projectId'>) =>
  sign(context, 'witness', [
    changeNumber.toString(36).padStart(NUMBER_DIGITS, '0'),
    mark,
    databaseTagOf(context.databaseId),
    writeTime(context.now),
  ]);

/** The signature is checked only on demand: it matters only when the write is missing. */
export function readWitness(signer: Signer, receipt: string) {
  const [witness = ''] = receipt.split('~', 1);
  const [number = '', mark = '', databaseTag, time = ''] = witness.split('.', 4);
  return {
    changeNumber: parseInt(number.slice(0, NUMBER_DIGITS), 36) || 0,
    mark,
    databaseTag,
    givenAt: () => readTime(time),
    isGenuine: () => isSigned(signer, 'witness', witness),
  };
}

export type Witness = ReturnType<typeof readWitness>;

/** What one parcel was before an action or correction, and where that left it. */
export interface ClaimedStep {
  fromStatus: Status | null;
  version: number;
  trail: string;
}

export interface Claim {
  answeredAt: string;
  refusal: RefusalCode | null;
  steps: ClaimedStep[];
}

/** `request` is whatever identifies the action and its content. The claim holds only for it and its author. */
export const writeClaim = (context: ProjectContext, request: string, { answeredAt, refusal, steps }: Claim) =>
  sign(context, `${context.user.id} ${request}`, [
    writeTime(answeredAt),
    refusal,
    ...steps.flatMap(({ fromStatus, version, trail }) => [fromStatus, version, trail]),
  ]);

/** Gives nothing unless this server gave the receipt to this user for this request. */
export function readClaim(context: ProjectContext, request: string, receipt = ''): Claim | undefined {
  const [, claim] = receipt.split('~', 2);
  if (!claim || !isSigned(context, `${context.user.id} ${request}`, claim)) return undefined;
  const [time = '', refusal, ...fields] = claim.slice(0, -SIGNATURE_LENGTH - 1).split('.');
  const steps: ClaimedStep[] = [];
  for (let at = 0; at < fields.length; at += 3) {
    const [fromStatus, version, trail = ''] = fields.slice(at, at + 3);
    steps.push({ fromStatus: (fromStatus || null) as Status | null, version: Number(version), trail });
  }
  return { answeredAt: readTime(time), refusal: (refusal || null) as RefusalCode | null, steps };
}

export const lostAnswerOf = (
  { answeredAt, refusal }: Claim,
  step: ClaimedStep,
  parcel: Trailed,
): LostAnswer => ({
  answeredAt,
  refusal,
  fromStatus: step.fromStatus,
  version: step.version,
  parcelIs: placeBeside(parcel, step),
});
