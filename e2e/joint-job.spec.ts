import { sortByCode, sumAreaM2 } from '@pestwork/core';
import { expect, loadParcels, mark, parcelWorkbook, samplePaddies, test } from './support';
import { chooseFromMenu, completeRow, fill, press, shareOf, statusTableOf } from './support/project-home';

test('a joint job: import, three members, split, work, reassign, next round', async ({
  signUp,
  openPhone,
}) => {
  const [kim, park, lee, choi] = await Promise.all(
    ['Kim', 'Park', 'Lee', 'Choi'].map((name) => signUp(name)),
  );
  const lead = await openPhone(kim);
  await press(lead, 'New project');
  await fill(lead, 'Name', 'July spray');
  await press(lead, 'Create project');

  await test.step('import', async () => {
    await press(lead, /^Import parcels/);
    const chooser = lead.waitForEvent('filechooser');
    await press(lead, 'Choose a file');
    const buffer = await parcelWorkbook(samplePaddies(150));
    await (await chooser).setFiles({ name: 'list.xlsx', mimeType: 'application/octet-stream', buffer });
    for (const step of ['Next', 'Next', 'Import valid rows', 'Done']) await press(lead, step);
    await expect(shareOf(lead, 'Unassigned')).toContainText('150 parcels');
  });

  const projectId = (await kim.api.listProjects()).projects[0].id;
  const heldBy = async ({ id }, inProject = projectId) =>
    sortByCode((await loadParcels(kim, inProject)).parcels).filter(({ assigneeId }) => assigneeId === id);

  await test.step('three members join with the shared code', async () => {
    await chooseFromMenu(lead, 'Share a join code');
    const code = await lead.getByTestId('join-code').innerText();
    await press(lead, 'Close');
    for (const { api } of [park, lee, choi]) await api.joinProject({ body: { code } });
    await expect(shareOf(lead, 'Choi')).toBeVisible();
  });

  await test.step('split', async () => {
    await press(lead, 'Assign the rest');
    await press(lead, 'Split among several');
    await lead.getByRole('checkbox', { name: /^Kim/ }).click();
    await press(lead, 'Show on the map');
    await expect(lead.getByTestId('share')).toHaveText([/^Park/, /^Lee/, /^Choi/]);
    await press(lead, 'Assign these shares');
    await expect(lead.getByText('150 parcels assigned')).toBeVisible();
    const mean = sumAreaM2(samplePaddies(150)) / 3;
    for (const pilot of [park, lee, choi]) {
      expect(Math.abs(sumAreaM2(await heldBy(pilot)) / mean - 1)).toBeLessThan(0.05);
    }
  });

  const [done, stopped, ...untouched] = await heldBy(park);
  await test.step("a pilot's work reaches the open home", async () => {
    const pilot = await openPhone(park);
    await press(pilot, /July spray/);
    await pilot.getByRole('tab', { name: 'Parcels' }).click();
    await completeRow(pilot, done);
    await mark(park, stopped, { status: 'interrupted', reason: 'rotor damaged' });
    await expect(statusTableOf(lead)).toHaveAccessibleName(/^Completed 1 /);
    await expect(lead.getByText(/rotor damaged/)).toBeVisible();
    await expect(shareOf(lead, 'Park').getByRole('img', { name: 'Online', exact: true })).toBeVisible();
  });

  await test.step("the failed drone's parcels go to another pilot", async () => {
    const before = (await heldBy(lee)).length;
    await press(lead, "Hand over Park's unfinished parcels");
    await lead.getByRole('dialog').getByRole('button', { name: /^Lee/ }).click();
    await expect(lead.getByText(`${untouched.length + 1} parcels assigned to Lee`)).toBeVisible();
    expect(await heldBy(lee)).toHaveLength(before + untouched.length + 1);
    await expect(shareOf(lead, 'Park').getByRole('img', { name: '100% completed' })).toBeVisible();
    await shareOf(lead, 'Park').click();
    await expect(lead.getByTestId('parcel-row').filter({ visible: true }).last()).toContainText(done.code);
    await lead.getByRole('tab', { name: 'Home' }).click();
  });

  await test.step('next round', async () => {
    await chooseFromMenu(lead, 'Next round');
    await lead.getByRole('radio', { name: 'Unfinished 149' }).click();
    await press(lead, 'Create next round');
    await expect(lead.getByRole('heading', { name: 'July spray (2)' })).toBeVisible();
    await expect(statusTableOf(lead)).toHaveAccessibleName(/Pending 149 /);
    const [second] = (await lee.api.listProjects()).projects;
    expect(await heldBy(lee, second.id)).toHaveLength((await heldBy(lee)).length);
    expect(await heldBy(park)).toMatchObject([{ code: done.code, status: 'completed' }]);
  });
});
