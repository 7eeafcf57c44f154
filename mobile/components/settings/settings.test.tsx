import { screen } from '@testing-library/react-native';
import { createInMemoryBackend } from '@/services/api/in-memory';
import {
  completeOneOffline,
  createProject,
  PASSWORD,
  press,
  renderApp,
  signUp,
  type,
} from '@/testing/render-app';

let backend, kim;
beforeEach(async () => {
  backend = createInMemoryBackend();
  kim = await signUp(backend, 'Kim');
});

const openSettings = () => renderApp(kim.phone, { name: 'Settings' });

async function pressTwiceLosingAReply(button, only) {
  backend.faults.fail('lost_reply', { only });
  await press(button);
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  await press(button);
}

it('saves the profile', async () => {
  await openSettings();
  await press('Edit profile');
  type('Operator registration number', '제2027-14호');
  await press('Save');
  expect(screen.getByText(/제2027-14호/)).toBeOnTheScreen();
  expect((await kim.api.readProfile({})).user).toMatchObject({
    displayName: 'Kim',
    operatorRegNo: '제2027-14호',
  });
});

it('turns location sharing off at once with no signal, and on only through the server', async () => {
  await openSettings();
  backend.faults.fail('offline', { only: 'editProfile', times: Infinity });
  await press(/Share my location/, 'switch');
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.queryByText(/No connection to the server/)).toBeNull();

  await press(/Share my location/, 'switch');
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
});

it('says that the password changed when the reply to the first try was lost', async () => {
  await openSettings();
  await press('Change password');
  type('Current password', PASSWORD);
  type('New password', 'second-season');
  await pressTwiceLosingAReply('Save', 'changePassword');
  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

it('says that the account was deleted, and keeps nothing of it, when the reply to the first try was lost', async () => {
  await completeOneOffline(backend, kim, (await createProject(kim)).id);
  backend.faults.clear();
  await openSettings();
  await press('Delete my account and data');
  await screen.findByText(/Rice field spray/);
  await pressTwiceLosingAReply('Delete for good', 'deleteAccount');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  expect(screen.queryByText(/You were signed out/)).toBeNull();
  expect([...kim.phone.disk.entries.keys()].join()).not.toContain(kim.user.id);
});

it('refuses a short new password beside its field', async () => {
  await openSettings();
  await press('Change password');
  type('Current password', PASSWORD);
  type('New password', 'short');
  await press('Save');
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('says how many changes wait before signing out, which works offline', async () => {
  await completeOneOffline(backend, kim, (await createProject(kim)).id);
  await openSettings();
  await press('Sign out');
  expect(screen.getByText(/^1 change is waiting/)).toBeOnTheScreen();
  await press('Sign out');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('deletes the account only after listing its projects afresh', async () => {
  await openSettings();
  await createProject(kim, { name: 'Made on another phone' });
  backend.faults.fail('offline', { only: 'listProjects' });
  await press('Delete my account and data');
  await screen.findByText(/No connection to the server/);
  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();

  await press('Retry');
  expect(await screen.findByText(/Made on another phone/)).toBeOnTheScreen();
  await press('Delete for good');
  await expect(kim.api.readProfile({})).rejects.toMatchObject({ code: 'not_signed_in' });
});

it('keeps the chosen language after signing out', async () => {
  await openSettings();
  await press('한국어', 'radio');
  await press('로그아웃');
  await press('로그아웃');
  expect(await screen.findByRole('button', { name: '로그인' })).toBeOnTheScreen();
});
