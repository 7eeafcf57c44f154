import { insertUser, updateUser, type UserRow } from '../../access/account-queries';
import { digest } from '../../access/secrets';
import type { Sql } from '../../database/sql';
import { closeAccount } from '../../erasure/delete-account';
import { lockProject, type ProjectWrite } from '../../ledger/project-write';
import { closeProject } from '../../projects/removal';
import { updateInvitation } from '../../team/invitation-queries';
import { enrol, release } from '../../team/membership';
import {
  findDeparture,
  findLastSharedTime,
  readAccess,
  replaceRows,
  revokeEveryCode,
  type AccessRows,
} from './queries';

/** A backup that is being brought up to date from the database that it replaces. */
interface Merge {
  tx: Sql;
  now: string;
  backup: AccessRows;
  replaced: AccessRows;
  isErased: (id: string) => boolean;
}

const byId = <Row extends { id: string }>(rows: readonly Row[]) => new Map(rows.map((row) => [row.id, row]));
const memberKey = (row: { projectId: string; userId: string }) => `${row.projectId} ${row.userId}`;
const passwordAge = (user?: UserRow) => user?.passwordChangedAt ?? '';

async function carryDeletions({ tx, now, backup, isErased }: Merge) {
  for (const { id } of backup.projects) if (isErased(id)) await closeProject(tx, id, now);
  for (const user of backup.users) if (isErased(user.id)) await closeAccount(tx, user, now);
}

/** Accounts made since the backup come along too, or their phones' waiting work would have no author. */
async function carryAccounts({ tx, backup, replaced, isErased }: Merge) {
  const known = byId(backup.users);
  const carried = new Map<string, UserRow>();
  for (const user of replaced.users) {
    if (isErased(user.id) || passwordAge(user) < passwordAge(known.get(user.id))) continue;
    if (await (known.has(user.id) ? updateUser(tx, user.id, user) : insertUser(tx, user)))
      carried.set(user.id, user);
  }
  const isCarried = ({ userId }: { userId: string }) => carried.has(userId);
  await replaceRows(tx, 'sessions', replaced.sessions.filter(isCarried));
  await replaceRows(tx, 'knownNetworks', replaced.knownNetworks.filter(isCarried));
  await replaceRows(tx, 'deletionNotices', replaced.deletionNotices.filter(isCarried));
  return carried;
}

async function carryTeams(
  { tx, now, backup, replaced, isErased }: Merge,
  people: Map<string, UserRow>,
  source: Sql,
) {
  const projects = byId(backup.projects.filter(({ id }) => !isErased(id)));
  const members = new Set(backup.memberships.map(memberKey));
  const formerMembers = new Set(backup.formerMembers.map(memberKey));
  const writeAs = async (projectId: string, userId: string): Promise<ProjectWrite> => ({
    ...{ tx, projectId, userId, now },
    changeNumber: (await lockProject(tx, projectId)) ?? 0,
  });

  for (const member of replaced.memberships) {
    const person = people.get(member.userId);
    if (!person || !projects.has(member.projectId) || members.has(memberKey(member))) continue;
    // The replaced database may itself be an older copy, from before this person was removed.
    const departure = await findDeparture(tx, member);
    if (departure && departure.clientTime >= member.joinedAt) continue;
    await enrol(await writeAs(member.projectId, person.id), person.email, member.joinedAt);
  }

  for (const former of replaced.formerMembers) {
    const project = projects.get(former.projectId);
    if (!project || !people.has(former.userId) || formerMembers.has(memberKey(former))) continue;
    const departure = await findDeparture(source, former);
    await release(
      await writeAs(project.id, departure?.userId ?? project.ownerId),
      former.userId,
      departure?.clientTime,
    );
  }
}

async function carryCodes({ tx, backup, replaced }: Merge) {
  const current = byId(replaced.invitations);
  for (const { id, status } of backup.invitations) {
    const since = current.get(id)?.status ?? 'revoked';
    if (status === 'pending' && since !== 'pending') await updateInvitation(tx, id, { status: since });
  }
}

/**
 * Something merely missing from the replaced database may have been lost in an earlier restore. It was deleted
 * only if that is on record, or if it dates from when the two were still one: 0.1.0 recorded no deletions.
 */
function erasedHashes(backup: AccessRows, replaced: AccessRows, sharedUntil: string) {
  const present = byId([...replaced.users, ...replaced.projects]);
  const unrecorded = [...backup.users, ...backup.projects].filter(
    ({ id, createdAt }) => !present.has(id) && createdAt < sharedUntil,
  );
  return new Set([
    ...[...backup.erased, ...replaced.erased].map(({ idHash }) => idHash),
    ...unrecorded.map(({ id }) => digest(id)),
  ]);
}

/**
 * Gives the backup in `tx` the accounts, sign-ins and teams of the database that it replaces, and repeats its
 * deletions. Gives false, and changes nothing, if that one knows none of the backup's people.
 */
export async function carryOver(tx: Sql, source: Sql, now: string) {
  const [backup, replaced] = [await readAccess(tx), await readAccess(source)];
  const sharedUntil = await findLastSharedTime(tx, source, [...byId(backup.projects).keys()]);
  const erased = erasedHashes(backup, replaced, sharedUntil);
  const isErased = (id: string) => erased.has(digest(id));
  const present = byId(replaced.users);
  if (!backup.users.some(({ id }) => present.has(id) || isErased(id))) return false;

  const merge = { tx, now, backup, replaced, isErased };
  await replaceRows(
    tx,
    'erased',
    [...erased].map((idHash) => ({ idHash })),
  );
  await replaceRows(tx, 'receiptKeys', replaced.receiptKeys);
  await carryDeletions(merge);
  await carryTeams(merge, await carryAccounts(merge), source);
  await carryCodes(merge);
  return true;
}

/** For a backup that nothing can bring up to date: any of its tokens and codes may have been revoked since. */
export async function endAllAccess(tx: Sql) {
  await replaceRows(tx, 'sessions', []);
  await revokeEveryCode(tx);
}
