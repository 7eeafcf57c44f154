import { groupByVillage, sortByCode } from '@pestwork/core';
import { seasonParcels } from '../scripts/samples/season';
import { createJob, expect, loadParcels, mark, test } from './support';
import { downloadResults, expectRecordsToAgree } from './support/agreement';
import { chooseFromMenu, fill, press, shareOf, statusTableOf } from './support/project-home';
import { openRow, openTab, rowOf, searchBox, sheetOf } from './support/work-mode';

test("a season of two rounds on a co-op's list", async ({ signUp, openPhone }) => {
  test.slow();
  const [kim, park, lee] = await Promise.all(['Kim', 'Park', 'Lee'].map((name) => signUp(name)));
  const job = await createJob(kim, { name: 'July', parcels: seasonParcels(600), members: [park, lee] });
  const row = job.parcels.slice(0, 5);
  const risky = job.parcels.find(({ caution }) => caution);
  const lead = await openPhone(kim);
  await press(lead, /July/);

  await test.step('the lead splits it by village', async () => {
    await chooseFromMenu(lead, 'Split evenly');
    await lead.getByRole('checkbox', { name: /^Kim/ }).click();
    await press(lead, 'Show on the map');
    await expect(lead.getByTestId('share')).toHaveText([/^Park.*들녘리, 용신리, 신리$/, /^Lee.*ha솔뫼리$/]);
    await press(lead, 'Assign these shares');
    await lead.getByRole('radio', { name: 'Villages' }).click();
    await expect(shareOf(lead, '들녘리')).toContainText('Park');
    for (const { parcels } of groupByVillage((await loadParcels(kim, job.id)).parcels)) {
      expect(new Set(parcels.map(({ assigneeId }) => assigneeId)).size).toBe(1);
    }
  });

  const pilot = await openPhone(park, { viewport: { width: 360, height: 640 } });
  await test.step('a pilot does five parcels down a row, in two taps each', async () => {
    await openTab(pilot, 'July', 'Parcels');
    await openRow(pilot, row[0]);
    for (const parcel of row) {
      await sheetOf(pilot, parcel).getByRole('button', { name: 'Complete' }).tap();
      await press(pilot, /^Next/);
    }
    await press(pilot, 'Close');
  });

  await test.step('with no signal, finds a grower by phone, reads the caution and excludes the parcel', async () => {
    await pilot.context().setOffline(true);
    await searchBox(pilot).fill(risky.growerPhone.slice(-4));
    const sheet = await openRow(pilot, risky);
    await expect(sheet.getByText(risky.caution)).toBeInViewport();
    await press(pilot, 'Exclude');
    await pilot.getByRole('radio', { name: 'Beehives nearby' }).click();
    await press(pilot, 'Save');
    await pilot.context().setOffline(false);
    await expect(sheet).toContainText('· sent');
  });

  await test.step("the lead answers that grower's call, and saves the result list", async () => {
    await expect(statusTableOf(lead)).toHaveAccessibleName(/Excluded 1 /);
    await lead.getByRole('radio', { name: 'Growers' }).click();
    await fill(lead, 'Grower or phone', risky.growerPhone.slice(-4));
    await shareOf(lead, risky.growerPhone).click();
    await expect(rowOf(lead, risky)).toContainText('Beehives nearby');
    await lead.getByRole('tab', { name: 'Home' }).click();
    expect(await expectRecordsToAgree(lead, { Park: row, Lee: [] })).toHaveLength(600);
  });

  await test.step('round 2 keeps the exclusion, the growers and the cautions', async () => {
    await chooseFromMenu(lead, 'Next round');
    await press(lead, 'Create next round');
    await expect(lead.getByRole('button', { name: /Pending 599 .*Excluded 1 / })).toBeVisible();
    expect((await downloadResults(lead)).filter(({ Reason }) => Reason)).toMatchObject([
      { Address: risky.address, Reason: 'Beehives nearby', Caution: risky.caution },
    ]);
    const [second] = (await park.api.listProjects()).projects;
    expect(sortByCode((await loadParcels(park, second.id)).parcels)).toMatchObject(
      job.parcels.map(({ grower, growerPhone, caution }) => ({ grower, growerPhone, caution })),
    );
  });
});

test('Home fits a small phone in Korean, down to its groupings', async ({ server, signUp, openPhone }) => {
  server.clock.set(`${new Date().getFullYear() + 1}-07-15T00:00:00Z`);
  const [kim, park] = [await signUp('김팀장'), await signUp('박기사')];
  const job = await createJob(kim, {
    name: '벼 공동방제',
    crop: '벼',
    parcels: seasonParcels(60),
    members: [park],
  });
  await mark(kim, job.parcels[0], { status: 'completed' });
  await expect(mark(park, job.parcels[0], { status: 'completed' })).rejects.toThrow();
  const page = await openPhone(kim, { locale: 'ko-KR', viewport: { width: 360, height: 640 } });
  await press(page, /벼 공동방제/);
  await expect(page.getByRole('button', { name: '결정 필요 1건', exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: '날짜별' })).toBeInViewport({ ratio: 0.9 });
});
