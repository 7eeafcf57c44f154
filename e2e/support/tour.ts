import type { Page } from '@playwright/test';
import { seasonParcels } from '../../scripts/samples/season';
import { assign, changesFor, createJob, mark, type Person } from '.';
import { auditScreen, translator } from './screen-audit';

export const LONG_JOB =
  '2027년 가온군 새들면 벼 도열병·멸구류 항공 공동방제 1차 (Saedeul cooperative, first round)';
export const LONG_REASON = '북서풍이 초속 5 m를 넘어 이웃 친환경 필지로 약제가 날릴 우려가 있어 중단함';

type SignUp = (name: string, profile?: object) => Promise<Person>;

/** A job in mid-season, with long names and something in every list. */
export async function busySeason(signUp: SignUp) {
  const lead = await signUp('Maximiliana Featherstonehaugh-Kim', {
    email: 'maximiliana.featherstonehaugh@saedeul-cooperative.example.com',
    organisation: '가온군 새들면 농업협동조합 항공방제 영농조합법인',
    operatorRegNo: '제2027-14호',
  });
  const pilot = await signUp('새들면 들녘리 드론방제단 남궁하늘 기사');
  const parcels = seasonParcels(60).map((paddy, at) => ({
    ...paddy,
    ...(at === 0 && { grower: '새들면 친환경쌀 작목반 남궁영수', caution: LONG_REASON }),
    address: `전북특별자치도 ${paddy.address} 외 2필지`,
  }));
  const job = await createJob(lead, { name: LONG_JOB, crop: '벼', parcels, members: [pilot] });
  await assign(lead, job, job.parcels.slice(0, 25), pilot);
  await assign(lead, job, job.parcels.slice(25, 50), lead);
  for (const parcel of job.parcels.slice(3, 15))
    await mark(pilot, parcel, { status: 'completed', aircraftId: 'C4CM0001234' });
  await mark(pilot, job.parcels[15]!, { status: 'excluded', reason: LONG_REASON });
  await mark(lead, job.parcels[16]!, { status: 'interrupted', reason: LONG_REASON });
  await pilot.api.sendChanges({
    projectId: job.id,
    body: { changes: changesFor(job.parcels[16]!, { status: 'completed' }) },
  });
  await createJob(lead, { name: 'Soybean, east terrace', type: 'individual', parcels: 3 });
  await createJob(lead, { name: 'Barley, not started' });
  const invitedTo = await createJob(pilot, { name: '들녘리 조사료 단지 멸강나방 긴급 방제' });
  await pilot.api.invite({ projectId: invitedTo.id, body: { email: lead.email } });
  return { lead, pilot, job };
}

/** Steps named by translation key, so that one tour serves both languages. */
export async function guide(page: Page, { locale, textSize }: { locale: string; textSize?: string }) {
  const t = (await translator(locale)) as (key: string, values?: object) => string;
  if (textSize) await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
  let stops = 0;
  const look = (name: string) => auditScreen(page, `${String(++stops).padStart(2, '0')}-${name}`);
  const tapText = (name: string) => page.getByRole('button', { name }).first().click();
  const tap = (key: string, values?: object) => tapText(t(key, values));
  return {
    t,
    look,
    tap,
    tapText,
    tab: (name: string) => page.getByRole('tab', { name: t(`tabs.${name}`) }).click(),
    /** Opens a sheet or dialog, looks at it and closes it. */
    async peek(key: string, values?: object) {
      await tap(key, values);
      await look(key);
      await page.keyboard.press('Escape');
    },
    /** Opens a screen, looks at it and comes back. */
    async visit(key: string) {
      await tap(key);
      await look(key);
      await tap('common.back');
    },
  };
}
