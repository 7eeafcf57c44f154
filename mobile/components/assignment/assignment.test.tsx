import { act, screen } from '@testing-library/react-native';
import { refreshProject } from '@/store/projects';
import { openJob } from '@/testing/open-job';
import { pass, press, type } from '@/testing/render-app';
import { openTab, steady } from '@/testing/work-screens';

it("hands one member's unfinished parcels to another, and can undo it", async () => {
  const job = await openJob(4);
  await job.assign(job.parcels.slice(0, 3), job.park);
  await job.mark(job.park, job.parcels[0], 'completed');
  await job.show(job.kim);
  await press("Hand over Park's unfinished parcels");
  await press(/^Lee/);
  expect(await job.holders()).toEqual(['Park', 'Lee', 'Lee', null]);
  expect(screen.getByText('2 parcels assigned to Lee')).toBeOnTheScreen();
  await press('Undo');
  expect(await job.holders()).toEqual(['Park', 'Park', 'Park', null]);
});

it('keeps the picker open, with the reason, when an assignment fails', async () => {
  const job = await openJob(2);
  await job.show(job.kim);
  await press('Assign the rest');
  job.backend.faults.fail('offline', { only: 'assignShares' });
  await press(/^Park/);
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  await press(/^Park/);
  expect(await job.holders()).toEqual(['Park', 'Park']);
});

it('leaves a completion that arrives just before a hand-over, or before its Undo, where it is', async () => {
  const job = await openJob(3);
  await job.assign(job.parcels, job.park);
  await job.show(job.kim);
  await press("Hand over Park's unfinished parcels");
  await job.mark(job.park, job.parcels[0], 'completed');
  await press(/^Lee/);
  expect(await job.holders()).toEqual(['Park', 'Lee', 'Lee']);
  expect(screen.getByText(/^2 parcels assigned to Lee · 1 changed meanwhile/)).toBeOnTheScreen();
  await job.mark(job.lee, job.parcels[1], 'completed');
  await press('Undo');
  expect(await job.holders()).toEqual(['Park', 'Lee', 'Park']);
});

it('assigns what is left of a village from its row', async () => {
  const job = await openJob([{ address: '신리 1' }, { address: '신리 2' }, { address: '용신리 1' }]);
  await job.mark(job.park, job.parcels[0], 'completed');
  await job.show(job.kim);
  await press('Villages', 'radio');
  await press('Assign what is left of 신리');
  await press(/^Lee/);
  expect(await job.holders()).toEqual([null, 'Lee', null]);
});

it('says how many of the ticked parcels are finished, and assigns the others', async () => {
  const job = await openJob(3);
  await job.assign(job.parcels, job.park);
  await job.mark(job.park, job.parcels[0], 'completed');
  await openTab(job, job.kim, 'Parcels');
  await press(/^Select all/);
  await steady();
  await press('Assign');
  expect(screen.getByText(/^1 of the chosen parcels is finished/)).toBeOnTheScreen();
  await press(/^Lee/);
  expect(await job.holders()).toEqual(['Park', 'Lee', 'Lee']);
});

it('shows that it is saving, and takes no second choice meanwhile', async () => {
  const job = await openJob(2);
  await job.show(job.kim);
  await press('Assign the rest');
  job.backend.faults.delay(60_000, 'assignShares');
  await press(/^Park/);
  expect(screen.getByLabelText('Saving')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Lee/ })).toBeDisabled();
  await pass(60_000);
  expect(await job.holders()).toEqual(['Park', 'Park']);
});

it('tells two members of one name apart in Assign and Split', async () => {
  const job = await openJob(2);
  await job.lee.api.editProfile({ body: { displayName: 'Park', organisation: 'Gaon Air' } });
  await job.show(job.kim);
  await press('Assign the rest');
  const expectBoth = (role) => {
    for (const name of [/^Park \(Gaon Air\)/, /^Park #/])
      expect(screen.getByRole(role, { name })).toBeOnTheScreen();
  };
  expectBoth('button');
  await press('Split among several');
  expectBoth('checkbox');
});

describe('Split evenly', () => {
  async function preview() {
    await press('Show on the map');
    await screen.findByRole('button', { name: 'Assign these shares' });
  }

  it('assigns neighbouring groups to the chosen members, only on confirmation', async () => {
    const job = await openJob(4);
    await job.show(job.kim, 'Split');
    await press(/^Kim/, 'checkbox');
    await preview();
    expect(screen.getAllByText('2 parcels · 2,000 m²')).toHaveLength(2);
    expect(await job.holders()).toEqual([null, null, null, null]);
    await press('Assign these shares');
    expect(await job.holders()).toEqual(['Park', 'Park', 'Lee', 'Lee']);
  });

  it('leaves members where they already work when everything is split again', async () => {
    const job = await openJob(6);
    await job.assign(job.parcels.slice(0, 5), job.lee);
    await job.assign(job.parcels.slice(5), job.park);
    await job.show(job.kim, 'Split');
    await press(/^Kim/, 'checkbox');
    await preview();
    expect(screen.getByText('2 parcels move from one member to another.')).toBeOnTheScreen();
    await press('Assign these shares');
    expect(await job.holders()).toEqual(['Lee', 'Lee', 'Lee', 'Park', 'Park', 'Park']);
  });

  it('skips a parcel that was started while the owner looked at the plan', async () => {
    const job = await openJob(3);
    await job.show(job.kim, 'Split');
    await preview();
    await job.mark(job.lee, job.parcels[0], 'in_progress');
    await press('Assign these shares');
    expect(await job.holders()).toEqual([null, 'Park', 'Lee']);
    expect(screen.getByText(/1 changed meanwhile/)).toBeOnTheScreen();
  });

  it("splits one member's rest among the others, and names each share's villages", async () => {
    const addresses = ['신리 1', '용신리 1', '용신리 2', '용신리 3', '용신리 4', '솔뫼리 1'];
    const job = await openJob(addresses.map((address) => ({ address })));
    await job.assign(job.parcels.slice(0, 5), job.park);
    await job.mark(job.park, job.parcels[4], 'in_progress');
    await job.show(job.kim, 'Split');
    await press("One member's", 'radio');
    await press(/^Park/);
    expect(screen.getByRole('checkbox', { name: /^Park/ })).not.toBeChecked();
    await preview();
    const [first, second] = screen.getAllByTestId('share');
    expect(first).toHaveTextContent(/^Kim.*신리, part of 용신리 \(1\)$/);
    expect(second).toHaveTextContent(/^Lee.*part of 용신리 \(2\)$/);
    await press('Assign these shares');
    expect(await job.holders()).toEqual(['Kim', 'Kim', 'Lee', 'Lee', 'Park', null]);
    await press('Undo');
    expect(await job.holders()).toEqual(['Park', 'Park', 'Park', 'Park', 'Park', null]);
  });

  it('names whoever left or joined while it was open, and lists the team as it is', async () => {
    const job = await openJob(3);
    const { kim, lee, projectId } = job;
    await job.show(kim, 'Split');
    await preview();
    await lee.api.removeMember({ projectId, userId: lee.user.id });
    await press('Assign these shares');
    expect(screen.getByText(/^No longer in the project: Lee\./)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);

    await preview();
    const { invitation } = await kim.api.invite({ projectId, body: {} });
    await lee.api.joinProject({ body: { code: invitation.code } });
    await act(() => kim.phone.dispatch(refreshProject(projectId)));
    expect(screen.getByText(/^Just joined: Lee\./)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Lee/ })).toBeChecked();
  });

  it('says so when the filter leaves nothing to split', async () => {
    const job = await openJob(3);
    await job.show(job.kim, 'Split');
    type('Only a village or code', 'elsewhere');
    expect(screen.getByText('There is no such parcel to split.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show on the map' })).toBeDisabled();
  });
});
