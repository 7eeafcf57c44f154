import { DAY_MS, PRESENCE_MS } from '@pestwork/core';
import { expect, test } from 'vitest';
import { expectRefusal, JULY_JOB, type World } from './world';

export function teamContract(world: World) {
  test('an e-mail invitation shows two names, and its code works for that address alone', async () => {
    const { owner, pilot, projectId } = await world.startJob();
    const [invited, other] = [await world.signUp('Invited'), await world.signUp('Other')];
    await expectRefusal(owner.api.invite({ projectId, body: { email: pilot.email } }), 'already_member');
    const { invitation } = await owner.api.invite({ projectId, body: { email: invited.email } });
    expect((await invited.api.listProjects({})).invitations).toEqual([
      { id: invitation.id, projectName: JULY_JOB.name, inviterName: 'Owner' },
    ]);
    const body = { code: ` ${invitation.code.toLowerCase()} ` };
    await expectRefusal(other.api.joinProject({ body }), 'invalid_code');
    expect(await invited.api.previewJoin({ body })).toEqual({
      projectName: JULY_JOB.name,
      inviterName: 'Owner',
      projectId: null,
    });
    expect((await invited.api.joinProject({ body })).project).toMatchObject({
      id: projectId,
      role: 'member',
    });
    expect((await invited.api.listProjects({})).invitations).toEqual([]);
    await expectRefusal(
      owner.api.revokeInvitation({ projectId, invitationId: invitation.id }),
      'invitation_accepted',
    );
  });

  test("one project's invitation is not accepted with another's code", async () => {
    const [first, second] = [await world.startJob(), await world.startJob()];
    const { api, email } = await world.signUp('Invited');
    const { invitation } = await first.owner.api.invite({ projectId: first.projectId, body: { email } });
    const accept = (code: string) => api.joinProject({ body: { code, invitationId: invitation.id } });
    await expectRefusal(accept(second.code), 'code_of_other_project');
    expect((await api.listProjects({})).projects).toEqual([]);
    expect((await accept(invitation.code)).project.id).toBe(first.projectId);
  });

  test('a declined invitation leaves the list, and its code still works', async () => {
    const { owner, projectId } = await world.startJob();
    const { api, email } = await world.signUp('Invited');
    const { id: invitationId, code } = (await owner.api.invite({ projectId, body: { email } })).invitation;
    await api.declineInvitation({ invitationId });
    expect((await api.listProjects({})).invitations).toEqual([]);
    expect((await api.joinProject({ body: { code } })).project.id).toBe(projectId);
  });

  test('revoked and expired codes get the same answer', async () => {
    const { owner, projectId } = await world.startJob();
    const { api } = await world.signUp('Latecomer');
    const invite = async () => (await owner.api.invite({ projectId, body: {} })).invitation;
    const revoked = await invite();
    await owner.api.revokeInvitation({ projectId, invitationId: revoked.id });
    const expired = await invite();
    expect(await invite()).toEqual(expired);
    expect(await owner.api.listInvitations({ projectId })).toEqual({ invitations: [expired] });
    world.pass(7 * DAY_MS + 1);
    for (const { code } of [revoked, expired]) {
      await expectRefusal(api.joinProject({ body: { code } }), 'invalid_code');
    }
  });

  test('a removed member loses access, their unfinished parcels and the way back in', async () => {
    const { owner, pilot, projectId, parcel, addParcel, code } = await world.startJob();
    const done = await addParcel('A-002');
    await owner.api.assignParcels({
      projectId,
      body: { parcelIds: [parcel.id, done.id], assigneeId: pilot.id },
    });
    await pilot.api.changeStatus({ parcelId: done.id, body: world.change('completed') });
    await expectRefusal(pilot.api.removeMember({ projectId, userId: owner.id }), 'owner_only');
    await expectRefusal(owner.api.removeMember({ projectId, userId: owner.id }), 'owner_cannot_leave');
    await owner.api.removeMember({ projectId, userId: pilot.id });

    await expectRefusal(pilot.api.listParcels({ projectId }), 'not_member');
    await expectRefusal(pilot.api.joinProject({ body: { code } }), 'invalid_code');
    const { parcels } = await owner.api.listParcels({ projectId });
    expect(Object.fromEntries(parcels.map((each) => [each.code, each.assigneeId]))).toEqual({
      'A-001': null,
      'A-002': pilot.id,
    });
    expect(await owner.api.readProject({ projectId })).toMatchObject({
      members: [{ userId: owner.id }],
      formerMembers: [{ userId: pilot.id, displayName: 'Pilot' }],
    });
  });

  test('a position and an online dot last two minutes; turning sharing off deletes the position', async () => {
    const { owner, pilot, projectId } = await world.startJob();
    const send = () => pilot.api.sendPosition({ projectId, body: { lat: 36, lng: 127, accuracyM: 5 } });
    const seen = async () => ({
      markers: (await owner.api.listPositions({ projectId })).locations.map(({ displayName }) => displayName),
      online: (await owner.api.readProject({ projectId })).members[1]?.online,
    });
    await pilot.api.listParcels({ projectId });
    await send();
    expect(await seen()).toEqual({ markers: ['Pilot'], online: true });
    world.pass(PRESENCE_MS + 1);
    expect(await seen()).toEqual({ markers: [], online: false });
    await send();
    await pilot.api.editProfile({ body: { sharesLocation: false } });
    await expectRefusal(send(), 'location_sharing_off');
    expect((await seen()).markers).toEqual([]);
  });
}
