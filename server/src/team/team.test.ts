import { DAY_MS, fairShares } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { writeProject } from '../ledger/project-write';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { countOf, times } from '../testing/together';

const join = (user, code) => user.call('joinProject', { body: { code } });

describe.each(databaseKinds)('teams on %s', (kind) => {
  const server = serverForSuite(kind);

  it('lets many people join with one code, in any case or spacing, once each', async () => {
    const { owner, projectId, invite, log } = await setUpCrew(server);
    const { code } = await invite();
    const [first, second] = [await server.signUp(), await server.signUp()];
    const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
    const replies = await Promise.all([
      join(first, typed),
      join(first, code),
      join(second, code),
      join(owner, code),
    ]);

    expect(replies.map(({ project }) => project.role)).toEqual(['member', 'member', 'member', 'owner']);
    expect((await owner.call('readProject', { projectId })).members).toHaveLength(5);
    expect(await log({ action: 'join' })).toHaveLength(2);
    expect((await invite()).code).toBe(code);
  });

  it('ends an invitation after 7 days, and answers expired, revoked and wrong codes alike', async () => {
    const { owner, projectId, invite } = await setUpCrew(server);
    const [early, late] = [await server.signUp(), await server.signUp()];
    const expired = await invite();
    server.clock.advance(7 * DAY_MS - 1);
    expect(await refusalOf(join(early, expired.code))).toBeNull();
    server.clock.advance(1);
    const revoked = await invite();
    await owner.call('revokeInvitation', { projectId, invitationId: revoked.id });

    const answers = [];
    for (const code of [expired.code, revoked.code, 'OOOOOO']) {
      answers.push((await late.send('joinProject', { body: { code } })).json());
    }
    expect(answers[0].error.code).toBe('invalid_code');
    expect(answers).toEqual([answers[0], answers[0], answers[0]]);
    expect(await owner.call('listInvitations', { projectId })).toEqual({ invitations: [] });
  });

  it('shows an e-mail invitation to its address without the code, which works for that address alone', async () => {
    const { pilot, invite, log } = await setUpCrew(server);
    const [invitee, stranger] = [await server.signUp(), await server.signUp()];
    const { id, code } = await invite(invitee.email.toUpperCase());

    expect((await invitee.call('listProjects')).invitations).toEqual([
      { id, projectName: 'Rice field spray', inviterName: 'Owner Park' },
    ]);
    expect(JSON.stringify(await log({ action: 'invite' }))).not.toMatch(
      new RegExp(`${invitee.email}|"${code}"`),
    );
    expect(await refusalOf(join(stranger, code))).toBe('invalid_code');
    expect(await join(invitee, code)).toEqual(await join(invitee, code));
    expect((await invitee.call('listProjects')).invitations).toEqual([]);
    expect(await refusalOf(invite(pilot.email))).toBe('already_member');
  });

  it('lets only its addressee decline an invitation, and only its owner revoke it', async () => {
    const { invite } = await setUpCrew(server);
    const other = await setUpCrew(server);
    const invitee = await server.signUp();
    const { id: invitationId, code } = await invite(invitee.email);

    expect(await refusalOf(other.owner.call('declineInvitation', { invitationId }))).toBe('not_found');
    const revoking = other.owner.call('revokeInvitation', { projectId: other.projectId, invitationId });
    expect(await refusalOf(revoking)).toBe('not_found');
    expect(await refusalOf(join(invitee, code))).toBeNull();
  });

  it('keeps an invitation working when someone with its address declines it without the code', async () => {
    const { owner, projectId, invite } = await setUpCrew(server);
    const invitee = await server.signUp();
    const invitation = await invite(invitee.email);
    const cards = async () => (await invitee.call('listProjects')).invitations.length;
    const decline = () => invitee.call('declineInvitation', { invitationId: invitation.id });

    await decline();
    expect(await cards()).toBe(0);
    expect(await owner.call('listInvitations', { projectId })).toEqual({ invitations: [invitation] });
    await invite(invitee.email);
    expect(await cards()).toBe(1);
    await decline();
    expect(await refusalOf(join(invitee, invitation.code))).toBeNull();
  });

  it("limits one account's invitations to one address, from however many projects", async () => {
    const [pest, target] = [await server.signUp(), await server.signUp()];
    const body = { email: target.email };
    const answers = await times(30, async () =>
      refusalOf(pest.call('invite', { projectId: await server.createProject(pest), body })),
    );
    await (await setUpCrew(server)).invite(target.email);

    const most = fairShares.invitationsToOnePerson;
    expect([countOf(answers, null), countOf(answers, 'invited_too_often')]).toEqual([most, 30 - most]);
    expect((await target.call('listProjects')).invitations).toHaveLength(most + 1);
  });

  it("names a code's project without joining it", async () => {
    const { pilot, projectId, invite } = await setUpCrew(server);
    const body = { code: (await invite()).code };
    const newcomer = await server.signUp();
    const names = { projectName: 'Rice field spray', inviterName: 'Owner Park' };

    expect(await newcomer.call('previewJoin', { body })).toEqual({ ...names, projectId: null });
    expect(await pilot.call('previewJoin', { body })).toEqual({ ...names, projectId });
    expect((await newcomer.call('listProjects')).projects).toEqual([]);
    const guesses = await times(12, () =>
      refusalOf(newcomer.call('previewJoin', { body: { code: 'OOOOOO' } })),
    );
    expect([countOf(guesses, 'invalid_code'), countOf(guesses, 'too_many_tries')]).toEqual([10, 2]);
  });

  it('tells an owner who revokes an invitation that it was just accepted', async () => {
    const { owner, projectId, invite } = await setUpCrew(server);
    const invitee = await server.signUp();
    const { id: invitationId, code } = await invite(invitee.email);
    await join(invitee, code);

    expect(await refusalOf(owner.call('revokeInvitation', { projectId, invitationId }))).toBe(
      'invitation_accepted',
    );
  });

  it('gives a joiner the parcels imported for their address, unless the owner has since chosen', async () => {
    const joiner = await server.signUp();
    const remembered = { assigneeEmail: joiner.email };
    const { pilot, projectId, parcels, invite, assign } = await setUpCrew(server, [
      remembered,
      remembered,
      {},
    ]);
    await assign(pilot, parcels[1]);
    const { cursor } = await pull(pilot, projectId);
    await join(joiner, (await invite()).code);

    expect((await pull(pilot, projectId, cursor)).parcels).toEqual([
      { ...parcels[0], assigneeId: joiner.id },
    ]);
  });

  it("takes away a removed member's access, position, unfinished parcels and every way back", async () => {
    const { owner, projectId, parcels, invite, assign, move, log } = await setUpCrew(server, 2);
    const member = await server.signUp('Leaver Han');
    const codes = [(await invite(member.email)).code, (await invite()).code];
    await join(member, codes[0]);
    await assign(member, ...parcels);
    await move(member, parcels[0], 'completed');
    await member.call('sendPosition', { projectId, body: { lat: 35.8, lng: 126.9, accuracyM: 5 } });
    const { cursor } = await pull(owner, projectId);
    await owner.call('removeMember', { projectId, userId: member.id });

    expect(await refusalOf(move(member, parcels[1], 'completed'))).toBe('not_member');
    for (const code of codes) expect(await refusalOf(join(member, code))).toBe('invalid_code');
    expect((await pull(owner, projectId, cursor)).parcels).toMatchObject([
      { id: parcels[1].id, assigneeId: null },
    ]);
    expect((await owner.call('listPositions', { projectId })).locations).toEqual([]);
    expect((await log()).at(-1)).toMatchObject({ action: 'remove_member', subjectName: 'Leaver Han' });
    expect((await owner.call('readProject', { projectId })).formerMembers).toEqual([
      { userId: member.id, displayName: 'Leaver Han' },
    ]);
  });

  it('refuses the write of a member who was removed after their request was admitted', async () => {
    const { owner, pilot, projectId } = await setUpCrew(server);
    const admitted = { database: server.database, projectId, user: pilot.user, now: server.clock.iso() };
    const write = () => refusalOf(writeProject(admitted, async () => {}));

    expect(await write()).toBeNull();
    await owner.call('removeMember', { projectId, userId: pilot.id });
    expect(await write()).toBe('not_member');
  });

  it('lets a member leave and return, but not remove others, and keeps the owner', async () => {
    const { owner, pilot, mate, projectId, invite } = await setUpCrew(server);
    const { code } = await invite();
    const remove = (by, { id }) => refusalOf(by.call('removeMember', { projectId, userId: id }));

    expect(await remove(pilot, mate)).toBe('owner_only');
    expect(await remove(owner, owner)).toBe('owner_cannot_leave');
    expect(await remove(pilot, pilot)).toBeNull();
    expect(await remove(owner, pilot)).toBe('not_found');
    await join(pilot, code);
    expect((await pilot.call('readProject', { projectId })).formerMembers).toEqual([]);
  });
});
