import { pathObstacle, Refusal, type Actor, type MoveObstacle, type Parcel } from '@pestwork/core';
import type { SavedChange } from '@/storage/saved-change';
import { isAction, isStatusChange } from './chains';
import type { ParcelView } from './parcel-view';
import { chainer, type PlanContext, type Step } from './plan-changes';

/**
 * The longest tail of a refused group that is legal on the parcel as it is now, or why none is.
 * If a teammate has already started the parcel, only "Complete" is left of "Start, Complete".
 */
function legalTail(group: readonly SavedChange[], parcel: Parcel, actor: Actor): Step[] | MoveObstacle {
  let obstacle: MoveObstacle | null = null;
  const steps = group.filter(isStatusChange).map(({ payload }) => payload);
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

/** What Retry would save, or why it cannot. A parcel that was added again is found by its code. */
export function retryOf(group: readonly SavedChange[], view: ParcelView, actor: Actor) {
  const mine = group.filter(isAction).at(-1);
  const parcel =
    mine && (view.find(mine.payload.parcelId) ?? view.parcels.find(({ code }) => code === mine.parcelCode));
  if (!parcel) return 'not_found';
  const steps = mine.payload.kind === 'status_change' ? legalTail(group, parcel, actor) : [mine.payload];
  return typeof steps === 'string' ? steps : { parcel, steps };
}

/** New changes with the old ones' time, place and aircraft. Throws a `Refusal` if that is not legal now. */
export function planRetry(group: readonly SavedChange[], context: PlanContext) {
  const retry = retryOf(group, context.view, context.actor);
  if (typeof retry === 'string') throw new Refusal(retry);
  return chainer(context)(retry.parcel, retry.steps, group);
}
