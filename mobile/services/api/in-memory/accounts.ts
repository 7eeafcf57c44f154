import { DELETED_PILOT, newAccountSchema, parseInput, Refusal, type accountEndpoints } from '@pestwork/core';
import { removeProject } from './projects';
import { found, saveParcel, sentFields, type Handlers, type ProjectRecord, type Records } from './records';
import { endMembership } from './team';

function openAccount(records: Records, signIn: unknown) {
  const { email, password } = parseInput(newAccountSchema, signIn);
  const profile = { displayName: '', organisation: null, operatorRegNo: null, sharesLocation: true };
  const account = {
    user: { id: records.newId('user'), email, ...profile, createdAt: records.now() },
    password,
  };
  records.accounts.set(account.user.id, account);
  return account;
}

function anonymise(project: ProjectRecord, userId: string) {
  if (project.members.has(userId)) endMembership(project, userId);
  project.formerMemberIds.delete(userId);
  for (const entry of project.log) {
    if (entry.userId === userId) Object.assign(entry, { userId: null, lat: null, lng: null });
    if (entry.subjectId === userId) entry.subjectId = entry.action === 'assign' ? DELETED_PILOT : null;
  }
  for (const parcel of project.parcels.values()) {
    const naming = Object.entries(parcel).filter(([, value]) => value === userId);
    const blanked = Object.fromEntries(naming.map(([field]) => [field, null]));
    if (naming.length > 0) saveParcel(project, { ...parcel, ...blanked });
  }
}

export const accountHandlers: Pick<Handlers, keyof typeof accountEndpoints> = {
  signIn({ records }, { body }) {
    const known = records.accountAt(body.email);
    if (!known && !body.createAccount) throw new Refusal('unknown_account');
    const { user, password } = known ?? openAccount(records, body);
    if (password !== body.password) throw new Refusal('wrong_password');
    const token = records.newId('token');
    records.tokens.set(token, user.id);
    return { token, user };
  },

  signOut({ records, token }) {
    records.tokens.delete(token);
  },

  readProfile: ({ user }) => ({ user }),

  editProfile({ records, user }, { body }) {
    Object.assign(user, sentFields(body));
    if (!user.sharesLocation) records.projects.forEach(({ locations }) => locations.delete(user.id));
    return { user };
  },

  changePassword({ records, user, token }, { body }) {
    const account = found(records.accounts.get(user.id));
    if (account.password !== body.currentPassword && account.password === body.newPassword) return;
    if (account.password !== body.currentPassword) throw new Refusal('current_password_wrong');
    account.password = body.newPassword;
    for (const [other, holderId] of records.tokens) {
      if (holderId === user.id && other !== token) records.tokens.delete(other);
    }
  },

  deleteAccount({ records, user }) {
    records.accounts.delete(user.id);
    for (const project of records.projects.values()) {
      if (project.fields.ownerId === user.id) removeProject(records, project);
      else anonymise(project, user.id);
    }
  },
};
