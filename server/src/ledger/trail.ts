import { crc32 } from 'node:zlib';
import type { LostAnswer, WorkState } from '@pestwork/core';

const MARK_LENGTH = 4;
const MOST_MARKS = 12;

/**
 * A parcel's trail has a short mark for each of its latest versions, oldest first. After a restore the same
 * version number can stand for other work, and the marks tell whether it does.
 */
export interface Trailed {
  version: number;
  trail?: string | null;
}

/** The same work gets the same mark, also when it is applied afresh after a restore. */
const markOf = ({ status, updatedAt }: WorkState) =>
  crc32(status + updatedAt)
    .toString(36)
    .padStart(MARK_LENGTH, '0')
    .slice(-MARK_LENGTH);

export function trailAfter(before: Trailed, after: WorkState) {
  const trail = before.trail ?? '';
  return after.version === before.version ? trail : (trail + markOf(after)).slice(-MARK_LENGTH * MOST_MARKS);
}

function markAt(work: Trailed, version: number) {
  const trail = work.trail ?? '';
  const end = trail.length - (work.version - version) * MARK_LENGTH;
  return end > 0 ? trail.slice(end - MARK_LENGTH, end) : '';
}

export function placeBeside(parcel: Trailed, lost: Trailed): LostAnswer['parcelIs'] {
  const shared = Math.min(parcel.version, lost.version);
  if (markAt(parcel, shared) !== markAt(lost, shared)) return 'elsewhere';
  return parcel.version < lost.version ? 'earlier' : 'later';
}
