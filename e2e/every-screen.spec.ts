import { createJob, expect, mark, parcelWorkbook, PLAIN, samplePaddies, signIn, test } from './support';
import { busySeason, guide, LONG_JOB, LONG_REASON } from './support/tour';
import { rowOf, spotIn, titleOf } from './support/work-mode';

const smallPhone = { viewport: { width: 360, height: 640 } };
const desktop = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

const looks = [
  { name: 'en phone', locale: 'en', device: smallPhone },
  { name: 'ko phone', locale: 'ko', device: smallPhone },
  { name: 'en desktop', locale: 'en', device: desktop },
  { name: 'ko desktop', locale: 'ko', device: desktop },
  { name: 'en large', locale: 'en', device: smallPhone, textSize: '150%' },
];

for (const look of looks) {
  test.describe(look.name, () => {
    test.slow();
    const options = { locale: look.locale, ...look.device };

    test('account screens', async ({ openPhone, signUp }) => {
      const { lead, pilot } = await busySeason(signUp);
      const page = await openPhone(undefined, options);
      const go = await guide(page, look);
      await go.tap('signIn.submit');
      await go.look('sign-in');
      await page.getByLabel(go.t('signIn.email')).fill(`new.${lead.email}`);
      await page.getByLabel(go.t('signIn.password')).fill(lead.password);
      await go.tap('signIn.submit');
      await page.getByRole('dialog').waitFor();
      await go.look('new-account');
      await go.tap('signIn.create');
      await page.getByLabel(go.t('profile.displayName')).fill('Choi');
      await go.look('profile-setup');
      await go.tap('profile.continue');
      await page.getByText(go.t('projects.empty')).waitFor();
      await go.look('no-projects');
      await go.tap('settings.title');
      await go.tap('settings.signOut');
      await go.look('sign-out');
      await go.tap('settings.signOut');

      await signIn(page, lead);
      await go.look('projects');
      await go.peek('joining.accept');
      await go.peek('joining.decline');
      await go.tap('settings.title');
      await go.look('settings');
      for (const key of ['profile.edit', 'settings.changePassword', 'settings.deleteAccount'])
        await go.peek(key);
      await go.visit('projects.syncStatus');
      await go.tap('common.back');

      await go.tapText(LONG_JOB);
      await page.getByRole('button', { name: go.t('projectHome.members'), exact: true }).click();
      await go.look('members');
      await go.peek('members.shareCode');
      await go.peek('members.inviteByEmail');
      await go.peek('members.removeNamed', { name: pilot.displayName });
    });

    test('project screens', async ({ openPhone, signUp }) => {
      const { lead, pilot } = await busySeason(signUp);
      const page = await openPhone(lead, options);
      const go = await guide(page, look);
      await go.tap('projects.add');
      await go.tap('projectForm.create');
      await page.getByRole('textbox', { name: go.t('projectForm.crop') }).fill('벼');
      await go.look('project-form');
      await go.tap('common.back');
      await go.look('discard');
      await go.tap('common.discard');
      for (const name of ['Soybean', 'Barley']) {
        await go.tapText(name);
        await go.look(`home-${name}`);
        await go.tap('common.back');
      }

      await go.tapText(LONG_JOB);
      await go.look('home');
      await go.tap('toDecide.count', { count: 1 });
      await go.look('to-decide');
      await go.tap('common.back');
      await go.peek('teamProgress.handOver', { name: pilot.displayName });
      await go.tap('teamProgress.restTitle');
      await go.look('assign-the-rest');
      await go.tap('assignment.split');
      await go.look('split');
      await go.tap('split.preview');
      await go.look('split-preview');
      await go.tap('common.back');
      await go.tap('common.back');
      for (const by of ['village', 'grower', 'day']) {
        const pill = page.getByRole('radio', { name: go.t(`breakdown.by.${by}`) });
        await pill.click();
        await pill.evaluate((chosen) => chosen.scrollIntoView());
        await go.look(`home-by-${by}`);
      }
      await go.peek('projectHome.menu');
      await go.tap('projectHome.menu');
      await go.peek('projectDeletion.open');
      await go.tap('projectHome.menu');
      await go.visit('nextRound.title');
      await go.tap('projectHome.menu');
      await go.tap('projectStart.add');
      await go.look('parcel-form');
      await go.peek('parcelForm.onMap');
      await go.tap('common.back');
      await go.visit('projectHome.report');

      await go.tab('History');
      await go.look('history');
      for (const filter of ['member', 'date', 'action']) await go.peek(`history.${filter}`);

      await go.tab('Home');
      await go.tap('projectHome.import');
      await go.look('import');
      const chooser = page.waitForEvent('filechooser');
      await go.tap('import.choose');
      const buffer = await parcelWorkbook(
        samplePaddies(8).map((row, index) => (index === 3 ? { ...row, areaM2: 0 } : row)),
      );
      await (
        await chooser
      ).setFiles({
        name: '새들면_공동방제_필지목록_최종_수정본.xlsx',
        mimeType: 'application/octet-stream',
        buffer,
      });
      await page.getByText(go.t('import.firstRows')).waitFor();
      for (const next of ['common.next', 'common.next', 'import.save']) {
        await go.look('import');
        await go.tap(next);
      }
      await go.look('import');
    });

    test('work screens', async ({ openPhone, signUp }) => {
      const { lead, pilot, job } = await busySeason(signUp);
      const page = await openPhone(lead, { ...options, at: PLAIN });
      const go = await guide(page, look);
      const first = job.parcels[0]!;
      await pilot.api.sendPosition({ projectId: job.id, body: { ...job.parcels[30]!, accuracyM: 5 } });
      await go.tapText(LONG_JOB);
      await go.tab('Work');
      await go.look('work-first-time');
      await go.tap('location.understood');
      await page.getByRole('radio', { name: go.t('common.all') }).click();
      await go.look('work');
      for (const key of ['workMode.legend', 'aircraft.set', 'parcelFilter.status']) await go.peek(key);

      await go.tab('Parcels');
      await go.look('parcels');
      await page.getByRole('textbox', { name: go.t('parcelList.search') }).fill(titleOf(first));
      await page.getByRole('checkbox', { name: go.t('parcelList.tick', { parcel: titleOf(first) }) }).click();
      await go.look('selection');
      await go.tap('parcelSheet.more');
      await go.peek('parcelSheet.action.excluded');
      await go.tap('parcelSheet.more');
      await go.visit('correction.title');
      await go.tap('parcelList.selectNone');

      await page.context().setOffline(true);
      await rowOf(page, first).click();
      await go.look('parcel-sheet');
      const sheetButton = (key: string) =>
        page.getByRole('dialog').getByRole('button', { name: go.t(key), exact: true });
      await sheetButton('parcelSheet.action.interrupted').click();
      await go.look('reason');
      await go.tap('common.cancel');
      await sheetButton('parcelSheet.action.completed').click();
      await go.look('completed');
      await sheetButton('common.close').click();
      await go.tapText(go.t('syncStatus.offline', { count: 1 }));
      await go.look('sync-waiting');
      await go.peek('syncStatus.withdraw');

      await mark(pilot, first, { status: 'interrupted', reason: LONG_REASON });
      await page.context().setOffline(false);
      await page.getByText(go.t('failures.stale_version')).first().waitFor();
      await go.look('sync-review');
    });

    test('a member’s screens, and the map’s sheets', async ({ openPhone, signUp }) => {
      const { pilot } = await busySeason(signUp);
      await createJob(pilot, { name: 'Own paddies', type: 'individual', parcels: 2 });
      const page = await openPhone(pilot, options);
      const go = await guide(page, look);
      await go.tapText(LONG_JOB);
      await go.look('member-home');
      await page.getByRole('button', { name: go.t('projectHome.members'), exact: true }).click();
      await go.peek('members.leaveProject');
      await go.tap('common.back');
      await go.tap('common.back');

      await go.tapText('Own paddies');
      await go.tab('Work');
      await go.look('location-prompt');
      await go.tap('location.notNow');
      const { x, y } = await spotIn(page, 'A-001');
      await page.mouse.click(x, y);
      await page.getByRole('dialog').waitFor();
      await go.look('map-sheet');
      await go.tap('parcelSheet.more');
      await go.tap('parcelSheet.edit');
      await go.look('edit-parcel');
      await go.peek('parcelForm.remove');
    });

    test('parcels at one point, and changes that cannot be sent', async ({ openPhone, signUp }) => {
      const [lead, pilot] = [await signUp('Kim'), await signUp('Park')];
      const parcels = samplePaddies(3).map((paddy) => ({ ...paddy, ...PLAIN, polygonWkt: null }));
      const job = await createJob(lead, { name: LONG_JOB, parcels, members: [pilot] });
      const page = await openPhone(pilot, options);
      const go = await guide(page, look);
      await go.tapText(LONG_JOB);
      await go.tab('Work');
      await go.tap('location.notNow');
      await page.getByTestId('map-cluster').click();
      await go.look('stack');

      await page.route('**/changes', (route) => route.fulfill({ status: 502 }));
      await page.getByTestId('parcel-row').first().click();
      await page.getByRole('button', { name: go.t('parcelSheet.action.completed'), exact: true }).click();
      await page.keyboard.press('Escape');
      await go.tab('Home');
      await go.tap('common.back');
      await go.tap('projects.syncStatus');
      // Each press is one attempt, without the back-off's wait.
      const sendNow = page.getByRole('button', { name: go.t('syncStatus.sendNow') });
      await expect(async () => {
        await sendNow.evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
        await expect(page.getByText(go.t('syncStatus.section.flagged'))).toBeVisible({ timeout: 300 });
      }).toPass({ intervals: [0] });
      await go.look('flagged');

      await page.unroute('**/changes');
      await lead.api.removeMember({ projectId: job.id, userId: pilot.id });
      await go.tap('syncStatus.retryAll');
      await page.getByText(go.t('syncStatus.section.stranded')).waitFor();
      await go.look('stranded');
    });
  });
}
