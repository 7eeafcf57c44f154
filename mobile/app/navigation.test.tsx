import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import * as parcelHooks from '@/hooks/use-parcels';
import * as projectHooks from '@/hooks/use-projects';
import { refreshProjects } from '@/store/projects';
import { openJob } from '@/testing/open-job';
import { completeOneOffline, pass, press, renderApp, settle, type } from '@/testing/render-app';
import { loggedChanges, openRow, openTab, poll } from '@/testing/work-screens';

let mockBroken;
jest.mock('@/components/members/MemberCard', () => mockBreakable('members', 'MemberCard'));
jest.mock('@/components/members/InvitationCode', () => mockBreakable('members', 'InvitationCode'));

function mockBreakable(folder, name) {
  const Whole = jest.requireActual(`@/components/${folder}/${name}`)[name];
  return {
    [name](props) {
      if (mockBroken === name) throw new Error('A fault while drawing');
      return <Whole {...props} />;
    },
  };
}

afterEach(() => {
  mockBroken = undefined;
  jest.restoreAllMocks();
});

const chosenTab = () => screen.getByRole('tab', { selected: true });

test('a hidden tab and a covered screen do no work on a change, and catch up when shown', async () => {
  const job = await openJob(2);
  await job.show(job.kim);
  await press('History', 'tab');
  await pass(1000);
  const drawn = [jest.spyOn(parcelHooks, 'useParcels'), jest.spyOn(projectHooks, 'useProjects')];

  await job.mark(job.park, job.parcels[0], 'completed');
  await poll(job, job.kim);
  for (const hook of drawn) expect(hook).not.toHaveBeenCalled();

  await press('Home', 'tab');
  expect(screen.getAllByText(/^50(\.0)?\s?%/)).not.toHaveLength(0);
  await press('Back');
  await pass(1000);
  expect(screen.getByRole('button', { name: /Rice field spray/ })).toHaveTextContent(/50(\.0)?\s?%/);
  for (const hook of drawn) expect(hook).toHaveBeenCalled();
});

describe('a fault while drawing', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  test('shows an error page with a way back, while the queue goes on sending', async () => {
    const job = await openJob(0);
    await completeOneOffline(job.backend, job.kim, job.projectId);
    mockBroken = 'MemberCard';
    await job.show(job.kim, 'Members');
    expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();

    job.backend.faults.clear();
    expect(await loggedChanges(job)).toMatchObject([{ parcelCode: 'A-1', toStatus: 'completed' }]);

    await press('Go back');
    expect(chosenTab()).toHaveTextContent(/Home/);
  });

  test('in a sheet starts again from the projects list', async () => {
    const job = await openJob(1);
    await job.show(job.kim, 'Members');
    mockBroken = 'InvitationCode';
    await press('Share a join code');
    expect(await screen.findByText('This screen could not be shown')).toBeOnTheScreen();
    await press('Retry');
    expect(screen.getByText('Hello, Kim')).toBeOnTheScreen();
  });
});

describe('a project that is gone closes', () => {
  test('with a plain confirmation for someone who left', async () => {
    const job = await openJob(1);
    await job.show(job.park, 'Members');
    await press(/^Leave/);
    await press(/^Leave/);
    expect(await screen.findByText('You left “Rice field spray”.')).toBeOnTheScreen();
    expect(screen.getByText('Hello, Park')).toBeOnTheScreen();
  });

  test.each([
    ['deleteProject', 0],
    ['removeMember', 1],
  ])('after the owner’s %s, speaking of lost access %i times', async (call, times) => {
    const { projectId, kim, park, show } = await openJob(1);
    await show(park);
    await kim.api[call]({ projectId, userId: park.user.id });
    await act(() => park.phone.dispatch(refreshProjects()));
    expect(await screen.findByText('Hello, Park')).toBeOnTheScreen();
    expect(screen.queryAllByText(/no longer have access/)).toHaveLength(times);
  });
});

if (Platform.OS === 'android') {
  describe('Android’s Back', () => {
    async function back() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await settle();
    }

    test('closes a sheet, then goes back a screen at a time', async () => {
      const job = await openJob(1);
      await openTab(job, job.kim, 'Parcels');
      await openRow('A-1');
      expect(screen.getByTestId('sheet-status')).toBeOnTheScreen();
      await back();
      expect(screen.queryByTestId('sheet-status')).toBeNull();
      expect(chosenTab()).toHaveTextContent(/Parcels/);
      await back();
      expect(chosenTab()).toHaveTextContent(/Home/);
      await back();
      expect(screen.getByText('Hello, Kim')).toBeOnTheScreen();
    });

    test('asks before dropping a form', async () => {
      const { kim } = await openJob(0);
      await renderApp(kim.phone, { name: 'ProjectForm' });
      type('Name', 'July');
      await back();
      expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
      await back();
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('July');
      await back();
      await press('Discard');
      expect(screen.getByText('Hello, Kim')).toBeOnTheScreen();
    });
  });
}
