import {
  acceptance,
  inOrderOfDeciding,
  isMoot,
  verdictEntry,
  verdictMoves,
  type Verdict,
} from '@pestwork/core';
import { Amendments } from '../corrections/amendments';
import type { ProjectWrite } from '../ledger/project-write';
import type { ClaimedStep } from '../ledger/receipts';
import { bringBackParcel } from '../parcels/by-hand';
import { findWork } from '../parcels/queries';
import { updateStates, type Case } from './queries';

const NO_STEP: ClaimedStep = { fromStatus: null, version: 0, trail: '' };

/** `lost` is what the verdict did to the parcel before a restore. */
export type Heard = Case & { lost?: ClaimedStep };

/** Passes one verdict on those of the cases that are open to it. */
export async function settle(write: ProjectWrite, verdict: Verdict, cases: Heard[], decidedAt: string) {
  const { from, to } = verdictMoves[verdict];
  const open = inOrderOfDeciding(cases.filter(({ state }) => state === from));
  const rows = await findWork(
    write,
    open.flatMap(({ entry }) => entry.parcelId ?? []),
  );
  const amendments = new Amendments();
  const missingCodes = new Set<string>();

  /** Gives nothing if the case has to wait on. */
  async function accept({ entry, lost }: Heard) {
    const [id, code] = [entry.parcelId ?? '', entry.parcelCode ?? ''];
    if (entry.action === 'reset_request' && !rows.has(id)) return NO_STEP;
    const row = rows.get(id) ?? (await bringBackParcel(write, id, code));
    if (!row) return void missingCodes.add(code);
    rows.set(id, row);
    const parcel = amendments.parcelOf(row);
    if (isMoot(entry, parcel) && !lost?.fromStatus) return NO_STEP;
    if (lost && amendments.hasGoneElsewhere(row, lost)) return undefined;
    const made = acceptance(
      entry,
      { ...parcel, status: lost?.fromStatus ?? parcel.status },
      write.userId,
      decidedAt,
    );
    return amendments.amend(row, made.after, made.entry, lost);
  }

  const settled: (Case & { step: ClaimedStep })[] = [];
  for (const heard of open) {
    const step = verdict === 'accept' ? await accept(heard) : NO_STEP;
    if (!step) continue;
    settled.push({ ...heard, step });
    amendments.log(verdictEntry(verdict, heard.entry, rows.get(heard.entry.parcelId ?? ''), decidedAt));
  }
  await updateStates(write, settled, to);
  await amendments.save(write);
  return { settled, missingCodes: [...missingCodes] };
}
