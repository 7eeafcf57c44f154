import { expect, test } from 'vitest';
import { expectRefusal, PASSWORD, type World } from './world';

export function accountContract(world: World) {
  test('an unknown address gets an account only when asked, and then needs its password', async () => {
    const api = world.connect(null);
    const body = { email: ' New@Farm.Example', password: PASSWORD };
    expect((await api.checkHealth({})).serverTime).toBe(world.now());
    await expectRefusal(api.signIn({ body }), 'unknown_account');
    await expectRefusal(
      api.signIn({ body: { ...body, password: 'short', createAccount: true } }),
      'invalid_input',
    );
    const { user } = await api.signIn({ body: { ...body, createAccount: true } });
    expect(user).toMatchObject({ email: 'new@farm.example', displayName: '', sharesLocation: true });
    await expectRefusal(api.signIn({ body: { ...body, password: 'not the one' } }), 'wrong_password');
    expect((await api.signIn({ body })).user).toEqual(user);
    await expectRefusal(api.listProjects({}), 'not_signed_in');
  });

  test('a profile edit changes what it sends, and bad input names its field', async () => {
    const { api } = await world.signUp('김팀장');
    await api.editProfile({ body: { organisation: ' 새들 방제단 ' } });
    await expect(api.editProfile({ body: { displayName: ' ' } })).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { displayName: 'required' },
    });
    expect((await api.readProfile({})).user).toMatchObject({
      displayName: '김팀장',
      organisation: '새들 방제단',
    });
  });

  test('a password change revokes the other tokens, and sign-out its own', async () => {
    const { api, email } = await world.signUp('Lead');
    const { token } = await world.connect(null).signIn({ body: { email, password: PASSWORD } });
    const change = (currentPassword: string) =>
      api.changePassword({ body: { currentPassword, newPassword: 'another secret' } });
    await expectRefusal(change('a wrong guess'), 'current_password_wrong');
    await change(PASSWORD);
    await expect(change(PASSWORD)).resolves.toBeUndefined();
    await expectRefusal(world.connect(token).readProfile({}), 'not_signed_in');
    await api.signOut({});
    await expectRefusal(api.readProfile({}), 'not_signed_in');
  });

  test("a deleted account's work stays without its name, and its own projects go", async () => {
    const { owner, pilot, projectId, parcel } = await world.startJob();
    await pilot.api.changeStatus({
      parcelId: parcel.id,
      body: world.change('completed', { lat: 36, lng: 127 }),
    });
    await pilot.api.deleteAccount({});
    await expect(pilot.api.deleteAccount({})).rejects.toMatchObject({
      code: 'not_signed_in',
      beside: { accountDeleted: true },
    });
    const { entries } = await owner.api.listHistory({ projectId, query: { action: 'status_change' } });
    expect(entries).toMatchObject([{ userId: null, userName: null, lat: null, toStatus: 'completed' }]);
    const { parcels } = await owner.api.listParcels({ projectId });
    expect(parcels).toMatchObject([{ status: 'completed', completedBy: null, updatedBy: null }]);

    const other = await world.startJob();
    await other.owner.api.deleteAccount({});
    await expectRefusal(other.pilot.api.readProject({ projectId: other.projectId }), 'not_member');
  });
}
