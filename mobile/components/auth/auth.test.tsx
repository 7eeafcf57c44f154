import { screen } from '@testing-library/react-native';
import { createInMemoryBackend } from '@/services/api/in-memory';
import { PASSWORD, press, renderApp, signUp, type } from '@/testing/render-app';
import { TestPhone } from '@/testing/test-phone';

let backend;
beforeEach(async () => {
  backend = createInMemoryBackend();
  await signUp(backend, 'Kim');
  await renderApp(new TestPhone({ connect: backend.connect }));
});

async function submit(email, password) {
  type('E-mail', email);
  type('Password', password);
  await press('Sign in');
}

it('names what is wrong beside each field', async () => {
  await submit('kim', '');
  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

it('takes a returning user to Projects on a retry', async () => {
  backend.faults.fail('offline');
  await submit('kim@example.com', PASSWORD);
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  await press('Retry');
  expect(await screen.findByText('Hello, Kim')).toBeOnTheScreen();
});

it('creates no account unless the user confirms', async () => {
  await submit('kin@example.com', PASSWORD);
  await press('Cancel');
  const asKin = backend
    .connect({ token: null })
    .signIn({ body: { email: 'kin@example.com', password: PASSWORD } });
  await expect(asKin).rejects.toMatchObject({ code: 'unknown_account' });
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('kin@example.com');
});

it('asks for a longer password before offering a new account', async () => {
  await submit('lee@example.com', 'short');
  expect(screen.getByText(/To create one, choose a password of 8 or more/)).toBeOnTheScreen();
  expect(screen.queryByText('Create an account?')).toBeNull();
});

it('leads a new user through the profile, keeping it when the save fails', async () => {
  await submit('lee@example.com', PASSWORD);
  await press('Create account');
  await screen.findByText('Set up your profile');
  type('Display name', '이'.repeat(41));
  await press('Continue');
  expect(screen.getByText('Use up to 40 characters.')).toBeOnTheScreen();

  type('Display name', '이기사');
  backend.faults.fail('server_fault', { only: 'editProfile' });
  await press('Continue');
  expect(screen.getByText('The server failed. Try again.')).toBeOnTheScreen();
  await press('Continue');
  expect(await screen.findByText('Hello, 이기사')).toBeOnTheScreen();
});
