import { selectParcelView } from '@/store/parcels';
import { isStatusChange, liveActions } from '@/services/sync/chains';

/**
 * Names an action alike on the phone and in the log. Each tap carries a latitude of its own, which follows it
 * through a retry, and each correction a reason of its own.
 */
export function keyOf({ kind, action = kind, body, reason = body?.reason, lat, status, toStatus = status }) {
  if (action === 'ruling') return body.requestId;
  if (action === 'correction') return reason;
  return `${lat} ${action === 'status_change' ? toStatus : action}`;
}

/** What the phones showed when each action was made, and what its author then did with it. */
export class Ledger {
  lines = new Map();
  /** Parcels with a move that no phone can bring back after a restore, or with a damaged change. */
  uncertainParcels = new Set();
  /** The owner's acts that no phone is known to have kept, each with its parcels. */
  doubts = new Set();
  hasLostRuling = false;
  /** The keys of the actions that have reached the server. */
  arrived = new Set();

  linesOf = (changes) => changes.flatMap(({ payload }) => this.lines.get(keyOf(payload)) ?? []);

  /** `basis` is what an action is made on top of: the phone's own unsent change, or a server version. */
  enter(phone, projectId, parcelId, actions) {
    const unsent = liveActions(phone.state.queue.changes)
      .filter(isStatusChange)
      .findLast(({ payload }) => payload.parcelId === parcelId);
    const { version } = selectParcelView(phone.state, projectId).find(parcelId);
    let basis = unsent ? { after: keyOf(unsent.payload) } : { version };
    return actions.map((action) => {
      const line = { key: keyOf(action), kind: action.kind, pilot: phone.pilot, parcelId, basis };
      this.lines.set(line.key, line);
      basis = { after: line.key };
      return line;
    });
  }

  noteDiskFault() {
    for (const doubt of this.doubts) doubt.diskFailed = true;
  }

  /** The phone has lost its copy of whatever this stored text holds. */
  noteCopyLost(text, fields) {
    for (const line of this.lines.values()) {
      const [mark] = line.key.split(' ');
      if (!text.includes(`"lat":${mark},`) && !text.includes(`"reason":"${mark}"`)) continue;
      Object.assign(line, fields);
      this.uncertainParcels.add(line.parcelId);
    }
    if (text.includes('"ruling"')) this.hasLostRuling = true;
  }
}

/** Its author has asked to be rid of it, or has answered it with a tap that was not taken back. */
export const isReleased = (line) => line.released || line.answers?.some(({ mustNotApply }) => !mustNotApply);
