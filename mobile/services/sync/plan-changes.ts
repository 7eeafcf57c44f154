import {
  groupBy,
  needsReason,
  parseInput,
  pathObstacle,
  queuedActionSchema,
  Refusal,
  sheetPath,
  type ActionKind,
  type ActionOf,
  type Actor,
  type MoveObstacle,
  type Parcel,
  type Point,
  type Status,
} from '@pestwork/core';
import { idOf, type SavedChange } from '@/storage/saved-change';
import { isStatusChange, liveActions, parcelIdOf, reviewGroups, wentToOwner } from './chains';
import type { ParcelView } from './parcel-view';

interface TapTarget {
  projectId: string;
  parcelIds: readonly string[];
  position?: Point | null;
  note?: string;
}

interface TapDetails {
  status_change: {
    status: Status;
    /** Only the sheet may start a pending parcel in order to interrupt it. */
    source: 'sheet' | 'selection';
    reason?: string;
    aircraftId: string | null;
  };
  note: { note: string };
  reset_request: unknown;
}

/** What the user asked for, on one parcel or many. */
export type TapOf<Kind extends ActionKind = ActionKind> = {
  [Each in Kind]: TapTarget & TapDetails[Each] & { kind: Each };
}[Kind];

export interface SkippedParcel {
  parcelId: string;
  why: MoveObstacle | 'not_found';
}

export interface PlanContext {
  view: ParcelView;
  saved: readonly SavedChange[];
  actor: Actor;
  projectName: string;
  newId: () => string;
}

export type NewChange = Pick<
  SavedChange,
  'parcelAddress' | 'parcelCode' | 'projectName' | 'projectId' | 'payload' | 'replaces'
>;

/** An action without its identity. */
export type Step = {
  [Kind in ActionKind]: Omit<ActionOf<Kind>, 'actionId' | 'parcelId' | 'version' | 'afterActionId'>;
}[ActionKind];

const lastByParcel = (changes: readonly SavedChange[]) =>
  new Map(changes.filter(isStatusChange).map((change) => [change.payload.parcelId, change]));

/** Gives a function that makes a parcel's steps into changes, each on top of the status change before it. */
export function chainer({ saved, projectName, newId }: PlanContext) {
  const lastUnsent = lastByParcel(liveActions(saved));
  const lastApplied = lastByParcel(saved.filter(({ state }) => state === 'applied'));

  /** Naming an acknowledged change too keeps the pair together if the server is restored from before both. */
  function predecessorOf({ id, version }: Parcel) {
    const applied = lastApplied.get(id);
    return lastUnsent.get(id) ?? (applied?.outcome?.work?.version === version ? applied : undefined);
  }

  return (parcel: Parcel, steps: readonly Step[], answered: readonly SavedChange[]): NewChange[] => {
    const predecessor = predecessorOf(parcel);
    let afterActionId = predecessor && idOf(predecessor);
    return steps.map((step) => {
      const identity = { actionId: newId(), afterActionId, parcelId: parcel.id, version: parcel.version };
      afterActionId = identity.actionId;
      return {
        parcelAddress: parcel.address,
        parcelCode: parcel.code,
        projectName,
        projectId: parcel.projectId,
        payload: parseInput(queuedActionSchema, { ...step, ...identity }),
        // On the last one only, which is written last: the refused ones go once the whole answer is saved.
        replaces: step === steps.at(-1) && answered.length > 0 ? answered.map(idOf) : undefined,
      };
    });
  };
}

/** The same status answers a refusal. On the sheet any other does too, unless a spraying would go unrecorded. */
function isAnsweredBy(tap: TapOf, group: readonly SavedChange[]) {
  const mine = group.at(-1);
  if (tap.kind !== 'status_change' || !mine || !isStatusChange(mine)) return false;
  return tap.status === mine.payload.status || (tap.source === 'sheet' && !group.some(wentToOwner));
}

function stepsOf(tap: TapOf, parcel: Parcel, actor: Actor, clientTime: string): Step[] | MoveObstacle {
  const shared = { clientTime, lat: tap.position?.lat, lng: tap.position?.lng };
  switch (tap.kind) {
    case 'status_change': {
      const { kind, aircraftId, note } = tap;
      const reason = needsReason(tap.status) ? tap.reason : undefined;
      if (needsReason(tap.status) && !reason?.trim()) throw new Refusal('reason_required');
      const path = tap.source === 'sheet' ? sheetPath(parcel.status, tap.status) : [tap.status];
      return (
        pathObstacle(parcel, path, actor) ??
        path.map((status) => ({
          ...shared,
          kind,
          status,
          aircraftId,
          ...(status === tap.status && { reason, note }),
        }))
      );
    }
    case 'note':
      return [{ ...shared, kind: tap.kind, note: tap.note }];
    case 'reset_request':
      return [{ ...shared, kind: tap.kind, note: tap.note }];
  }
}

/** Turns the parts of one tap into changes, freezing its time and place. Throws a `Refusal` for bad text. */
export function planTap(parts: readonly TapOf[], clientTime: string, context: PlanContext) {
  const chain = chainer(context);
  const reviews = groupBy(reviewGroups(context.saved), ([first]) => first && parcelIdOf(first));
  const changes: NewChange[] = [];
  const recorded: string[] = [];
  const skipped: SkippedParcel[] = [];

  for (const tap of parts) {
    for (const parcelId of new Set(tap.parcelIds)) {
      const parcel = context.view.find(parcelId);
      const answered = (reviews.get(parcelId) ?? []).filter((group) => isAnsweredBy(tap, group)).flat();
      // A refused change's note would otherwise go with its card.
      const note =
        tap.note ?? answered.filter(isStatusChange).findLast(({ payload }) => payload.note)?.payload.note;
      const steps = parcel
        ? stepsOf(note ? { ...tap, note } : tap, parcel, context.actor, clientTime)
        : 'not_found';
      if (typeof steps === 'string') skipped.push({ parcelId, why: steps });
      else if (parcel) {
        changes.push(...chain(parcel, steps, answered));
        recorded.push(parcelId);
      }
    }
  }
  return { changes, recorded, skipped };
}
