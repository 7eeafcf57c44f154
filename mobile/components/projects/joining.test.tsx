import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { openJob } from '@/testing/open-job';
import { completeOneOffline, PASSWORD, press, renderApp, signUp, type } from '@/testing/render-app';
import { TestPhone } from '@/testing/test-phone';

let job, invitation;
beforeEach(async () => {
  job = await openJob(1);
  ({ invitation } = await job.kim.api.invite({ projectId: job.projectId, body: {} }));
});

const openLink = (phone) => renderApp(phone, { name: 'Projects', params: { join: invitation.code } });
const homeTab = () => screen.findByRole('tab', { name: 'Home' });

test('the sent message has the link and the code, and can be pasted whole into Join', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await job.show(job.kim, 'Members');
  await press('Share a join code');
  await press('Send the code');
  const [{ message }] = share.mock.lastCall;
  const code = screen.getByTestId('join-code').props.children;
  expect(message).toContain(`the code ${code} in the app.\nhttp://127.0.0.1:4000/?join=${code}`);
  screen.unmount();

  await renderApp((await signUp(job.backend, 'Choi')).phone);
  await press('Join with a code');
  type('Join code', message);
  await press('Join');
  expect(await homeTab()).toBeOnTheScreen();
});

test('a link outlasts sign-up and Profile setup, and names the project before joining it', async () => {
  await openLink(new TestPhone({ connect: job.backend.connect }));
  type('E-mail', 'choi@example.com');
  type('Password', PASSWORD);
  await press('Sign in');
  await press('Create account');
  await screen.findByText('Set up your profile');
  type('Display name', '최기사');
  await press('Continue');
  expect(await screen.findByText('Invited by Kim')).toBeOnTheScreen();
  expect(screen.getByText('Rice field spray')).toBeOnTheScreen();
  await press('Join');
  expect(await homeTab()).toBeOnTheScreen();

  await press('Back');
  expect(screen.queryByText('Join this project?')).toBeNull();
});

test('a link that is opened again leads straight to the project', async () => {
  await openLink(job.park.phone);
  expect(await homeTab()).toBeOnTheScreen();
});

test('with no signal, a link leaves the list in reach', async () => {
  const empty = await openJob(0);
  await completeOneOffline(empty.backend, empty.park, empty.projectId);
  await openLink(empty.park.phone);
  await press(/Rice field spray/);
  expect(await homeTab()).toBeOnTheScreen();
});

test('a link whose code was revoked says so, and offers no Join', async () => {
  await job.kim.api.revokeInvitation({ projectId: job.projectId, invitationId: invitation.id });
  await openLink((await signUp(job.backend, 'Choi')).phone);
  expect(await screen.findByText(/code.*(withdrawn|revoked|expired|not)/i)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});
