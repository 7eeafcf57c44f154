import {
  contentOf,
  decideAction,
  workFields,
  type ActionEntry,
  type ActionVerdict,
  type FirstAnswer,
  type QueuedAction,
} from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { digest } from '../access/secrets';
import { insertRows, together } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import { markSuperseded } from '../ledger/decisions';
import { nextEntryRow } from '../ledger/log';
import { markWrite, recordWrites, type MarkedWrite } from '../ledger/project-write';
import type { LogRow } from '../ledger/queries';
import { lostAnswerOf, readClaim, witnessOf, writeClaim } from '../ledger/receipts';
import { trailAfter } from '../ledger/trail';
import { saveWorkRows, workRowOf, type WorkRow } from '../ledger/work';
import type { OutcomeRow } from './queries';
import type { Target, WorkRecord } from './record';

type Waiting = NonNullable<ReturnType<WorkRecord['waiting']['get']>>[number];

const noWork = Object.fromEntries(workFields.map((field) => [field, null])) as Record<
  (typeof workFields)[number],
  null
>;
const noWrite = { changeNumber: 0, mark: '' };

/** Decides actions one after another in memory, each on what those before it left, and then writes them all. */
export class Draft {
  private readonly writes = new Map<string, MarkedWrite>();
  private readonly work = new Map<string, WorkRow>();
  private readonly entries: LogRow[] = [];
  private readonly outcomes: OutcomeRow[] = [];
  private readonly decisions: Tables['decisions'][] = [];
  private readonly superseded: Waiting[] = [];

  constructor(private readonly record: WorkRecord) {}

  decide({ context, action, role, parcelId, removedCode }: Target) {
    const { projectId, user, now } = context;
    const { answers, parcels, waiting } = this.record;
    const held = parcels.get(parcelId);
    const parcel = held?.parcel ?? null;
    const before = { version: parcel?.version ?? 0, trail: held?.trail ?? '' };

    const contentHash = digest(contentOf(action));
    const request = `${action.actionId} ${contentHash}`;
    const claim = readClaim(context, request, action.receipt);
    const lostStep = claim?.steps[0];
    const verdict = decideAction(action, {
      actor: { userId: user.id, role },
      sharesLocation: user.sharesLocation,
      now,
      contentHash,
      parcel,
      removedCode,
      answers,
      waiting:
        waiting.get(parcelId ?? action.parcelId)?.filter((entry) => entry.projectId === projectId) ?? [],
      lost: claim && lostStep && lostAnswerOf(claim, lostStep, before),
    });
    const { outcome, answer, entry, parcel: after } = verdict;
    if (!answer) return outcome;

    const write = entry ? this.log(context, action, entry, verdict) : noWrite;
    const step = lostStep ?? {
      fromStatus: parcel?.status ?? null,
      version: answer.work?.version ?? 0,
      trail: answer.work ? trailAfter(before, answer.work) : '',
    };
    if (after) {
      const { trail } = after.version === before.version ? before : step;
      parcels.set(after.id, { parcel: after, trail });
      this.work.set(after.id, workRowOf({ before, after, trail }, write.changeNumber));
    }
    const told = { answeredAt: claim?.answeredAt ?? now, refusal: outcome.refusal, steps: [step] };
    const receipt = `${witnessOf(context, write)}~${writeClaim(context, request, told)}`;
    this.keep(projectId, action, answer, receipt);
    return outcome;
  }

  async save(tx: Sql) {
    await together(tx, [
      () => recordWrites(tx, [...this.writes.values()]),
      () => saveWorkRows(tx, [...this.work.values()]),
      () => insertRows(tx, 'logEntries', this.entries),
      () => insertRows(tx, 'outcomes', this.outcomes),
      () => insertRows(tx, 'decisions', this.decisions),
    ]);
    await markSuperseded(tx, this.superseded);
  }

  /** Gives the project's write, which all of its entries in this draft share. */
  private log(
    context: ProjectContext,
    { actionId }: QueuedAction,
    entry: ActionEntry,
    { filed, superseded = [] }: ActionVerdict<Waiting>,
  ) {
    const { projectId } = context;
    const { parcelId, version } = entry;
    const { latestChanges, lastNumbers, waiting } = this.record;
    const row = nextEntryRow(lastNumbers, context, { ...entry, timeAdjusted: entry.timeAdjusted ? 1 : 0 });
    this.entries.push(row);
    this.superseded.push(...superseded);
    if (filed)
      this.decisions.push({ projectId, entryNumber: row.number, parcelId, actionId, version, ...filed });
    const left = waiting.get(parcelId)?.filter((each) => !superseded.includes(each)) ?? [];
    waiting.set(parcelId, filed?.state === 'waiting' ? [...left, { ...row, parcelId, version }] : left);

    const write = this.writes.get(projectId) ?? markWrite(projectId, (latestChanges.get(projectId) ?? 0) + 1);
    this.writes.set(projectId, write);
    return write;
  }

  private keep(projectId: string, { actionId }: QueuedAction, answer: FirstAnswer, receipt: string) {
    const { userId, parcelId, contentHash, refusal, work } = answer;
    this.record.answers.set(actionId, { receipt, ...answer });
    this.outcomes.push({
      actionId,
      projectId,
      parcelId,
      userId,
      contentHash,
      refusal,
      receipt,
      ...(work ?? noWork),
    });
  }
}
