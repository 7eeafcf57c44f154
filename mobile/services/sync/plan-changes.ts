import {
  needsReason,
  parseInput,
  pathObstacle,
  Refusal,
  sheetPath,
  statusChangeSchema,
  type Actor,
  type MoveObstacle,
  type Parcel,
  type Point,
  type Status,
  type StatusChange,
} from '@pestwork/core';
import type { SavedChange } from '@/storage/change-store';
import { idOf } from './chains';
import type { NewChange } from './change-queue';
import type { ParcelView } from './parcel-view';

export interface Tap {
  projectId: string;
  parcelIds: readonly string[];
  status: Status;
  /** Only the sheet may start a pending parcel in order to interrupt it. */
  source: 'sheet' | 'selection';
  reason?: string;
  note?: string;
  position?: Point | null;
}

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

type Step = Omit<StatusChange, 'actionId' | 'parcelId' | 'version' | 'afterActionId'>;

function chainer({ view, saved, projectName, newId }: PlanContext) {
  const lastApplied = new Map(
    saved.filter(({ state }) => state === 'applied').map((change) => [change.payload.parcelId, change]),
  );

  /** Naming an acknowledged change too keeps the pair together if the server is restored from before both. */
  function predecessorOf(parcel: Parcel) {
    const applied = lastApplied.get(parcel.id);
    return (
      view.unsent.get(parcel.id) ?? (applied?.outcome?.work?.version === parcel.version ? applied : undefined)
    );
  }

  return (parcel: Parcel, steps: readonly Step[]): NewChange[] => {
    const predecessor = predecessorOf(parcel);
    let afterActionId = predecessor && idOf(predecessor);
    let tapId: string | undefined;
    return steps.map((step) => {
      const actionId = newId();
      const identity = { actionId, afterActionId, parcelId: parcel.id, version: parcel.version };
      afterActionId = actionId;
      return {
        payload: parseInput(statusChangeSchema, { ...step, ...identity }),
        tapId: (tapId ??= actionId),
        projectId: parcel.projectId,
        projectName,
        parcelCode: parcel.code,
        parcelAddress: parcel.address,
      };
    });
  };
}

/** Turns a tap into changes, freezing its time, place and aircraft. Throws a `Refusal` for bad text. */
export function planTap(tap: Tap, frozen: Pick<Step, 'clientTime' | 'aircraftId'>, context: PlanContext) {
  const reason = needsReason(tap.status) ? tap.reason : undefined;
  if (needsReason(tap.status) && !reason?.trim()) throw new Refusal('reason_required');

  const chain = chainer(context);
  const shared = { ...frozen, lat: tap.position?.lat, lng: tap.position?.lng };
  const changes: NewChange[] = [];
  const recorded: string[] = [];
  const skipped: SkippedParcel[] = [];

  for (const parcelId of new Set(tap.parcelIds)) {
    const parcel = context.view.find(parcelId);
    const path = parcel && tap.source === 'sheet' ? sheetPath(parcel.status, tap.status) : [tap.status];
    const why = parcel && pathObstacle(parcel, path, context.actor);
    if (!parcel || why) {
      skipped.push({ parcelId, why: why ?? 'not_found' });
      continue;
    }
    const steps = path.map((status) => ({
      ...shared,
      status,
      ...(status === tap.status && { reason, note: tap.note }),
    }));
    changes.push(...chain(parcel, steps));
    recorded.push(parcelId);
  }
  return { changes, recorded, skipped };
}

/**
 * The longest tail of a refused group that is legal on the parcel as it is now, or why none is.
 * If a teammate has already started the parcel, only "Complete" is left of "Start, Complete".
 */
export function retrySteps(
  group: readonly SavedChange[],
  parcel: Parcel,
  actor: Actor,
): Step[] | MoveObstacle {
  let obstacle: MoveObstacle | null = null;
  const steps = group.map(({ payload }) => payload);
  if (steps.at(-1)?.status === parcel.status) return 'illegal_transition';
  for (let from = 0; from < steps.length; from++) {
    const tail = steps.slice(from);
    obstacle = pathObstacle(
      parcel,
      tail.map(({ status }) => status),
      actor,
    );
    if (!obstacle) return tail;
  }
  return obstacle ?? 'illegal_transition';
}

/** New changes with the old ones' time, place and aircraft. Throws a `Refusal` if that is not legal now. */
export function planRetry(group: readonly SavedChange[], context: PlanContext) {
  const parcel = context.view.find(group[0]?.payload.parcelId ?? '');
  if (!parcel) throw new Refusal('not_found');
  const steps = retrySteps(group, parcel, context.actor);
  if (typeof steps === 'string') throw new Refusal(steps);

  const changes = chainer(context)(parcel, steps);
  // On the last one only, which is written last: the group goes once the whole retry is saved.
  return {
    changes: changes.map((change) =>
      change === changes.at(-1) ? { ...change, replaces: group.map(idOf) } : change,
    ),
  };
}
