import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createInMemoryBackend } from '@/services/api/in-memory';
import { refreshProjects } from '@/store/projects';
import { completeOneOffline, createProject, press, renderApp, signUp, type } from '@/testing/render-app';

let backend, kim, lee, projectId;
beforeEach(async () => {
  backend = createInMemoryBackend();
  [kim, lee] = [await signUp(backend, 'Kim'), await signUp(backend, 'Lee')];
  projectId = (await createProject(kim, {}, [lee])).id;
  for (const { phone } of [kim, lee]) await phone.dispatch(refreshProjects());
});

const openMembers = ({ phone }) => renderApp(phone, { name: 'Members', params: { projectId } });

it('hands the shared code to the share sheet, and revokes it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const [{ code }] = (await kim.api.listInvitations({ projectId })).invitations;
  await openMembers(kim);
  await press('Share a join code');
  await press('Send the code');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(code) });

  await press('Revoke this code');
  expect((await kim.api.listInvitations({ projectId })).invitations).toEqual([]);
});

it('shows the code to pass on after inviting an address', async () => {
  await openMembers(kim);
  await press('Invite by e-mail');
  type('E-mail', lee.user.email);
  await press('Invite');
  expect(screen.getByText('That person is already a member.')).toBeOnTheScreen();

  type('E-mail', 'park@example.com');
  await press('Invite');
  const { invitations } = await kim.api.listInvitations({ projectId });
  expect(
    screen.getByText(invitations.find(({ email }) => email === 'park@example.com').code),
  ).toBeOnTheScreen();
});

it('removes a member, and says so when it could not', async () => {
  await openMembers(kim);
  await press('Remove Lee');
  backend.faults.fail('offline', { only: 'removeMember' });
  await press('Remove');
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  await press('Remove');
  expect(await screen.findByText('Team (1)')).toBeOnTheScreen();
});

it('says that a member is gone when the reply to their removal was lost', async () => {
  await openMembers(kim);
  await press('Remove Lee');
  backend.faults.fail('lost_reply', { only: 'removeMember' });
  await press('Remove');
  await press('Remove');
  expect(await screen.findByText('Lee is no longer in this project.')).toBeOnTheScreen();
  expect(screen.getByText('Team (1)')).toBeOnTheScreen();
});

it('tells namesakes apart, and removes the chosen one', async () => {
  const namesake = await signUp(backend, 'Park');
  await namesake.api.editProfile({ body: { displayName: 'Lee', organisation: 'Gaon' } });
  const [{ code }] = (await kim.api.listInvitations({ projectId })).invitations;
  await namesake.api.joinProject({ body: { code } });
  await openMembers(kim);
  await press('Remove Lee (Gaon)');
  await press('Remove');
  const { members } = await kim.api.readProject({ projectId });
  expect(members.map(({ userId }) => userId)).toEqual([kim.user.id, lee.user.id]);
});

it('says that someone is already in when their invitation is revoked too late', async () => {
  const park = await signUp(backend, 'Park');
  const { code } = (await kim.api.invite({ projectId, body: { email: park.user.email } })).invitation;
  await openMembers(kim);
  await press(new RegExp(park.user.email));
  await park.api.joinProject({ body: { code } });
  await press('Revoke this code');
  expect(screen.getByText(/^That person has already joined/)).toBeOnTheScreen();
});

it.each([
  ['at the first try', 0],
  ['when the first reply was lost', 1],
])('confirms leaving a project plainly, %s', async (_, lostReplies) => {
  await openMembers(lee);
  await press('Leave project');
  backend.faults.fail('lost_reply', { only: 'removeMember', times: lostReplies });
  for (let tries = 0; tries <= lostReplies; tries++) await press('Leave');
  expect(await screen.findByText(/^You left “Rice field spray”/)).toBeOnTheScreen();
  expect(screen.getByText(/No projects yet/)).toBeOnTheScreen();
});

it('warns before leaving with unsent work', async () => {
  await completeOneOffline(backend, lee, projectId);
  await openMembers(lee);
  await press('Leave project');
  expect(screen.getByText(/1 change of yours has not been applied/)).toBeOnTheScreen();
});
