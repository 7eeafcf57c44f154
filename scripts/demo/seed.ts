import { addDays, dayStart, koreanDay, sortByCode, splitEvenly, type Parcel } from '@pestwork/core';
import { applyChanges, assign, changesFor, createJob, signUp, type Person } from '../samples/crew';
import { inTurn } from '../samples/random';
import { seasonParcels } from '../samples/season';

export const demoLead = { email: 'lead@example.com', name: '김민준' };
export const demoPilots = ['박서연', '이도윤', '최하은', '정지호'].map((name, index) => ({
  email: `pilot${index + 1}@example.com`,
  name,
}));

const MINUTE_MS = 60_000;
const FIRST_FLIGHT_MINUTES = 5 * 60 + 30;
const MINUTES_PER_PARCEL = 5;
const DAYS_WORKED = 3;

const setbacks = [
  { status: 'interrupted', reason: '바람이 강함' },
  { status: 'excluded', reason: '인근에 벌통' },
  { status: 'interrupted', reason: '배터리 부족' },
] as const;

const dayFromToday = (days: number) => addDays(koreanDay(Date.now()), days);

/** A pilot's mornings, ending yesterday: nearly all completed, a few setbacks, and a last one with a caution left in progress. */
function mornings(parcels: Parcel[], perDay: number, aircraftId: string) {
  const most = parcels.slice(0, perDay * DAYS_WORKED);
  const worked = most.slice(0, most.findLastIndex(({ caution }) => caution) + 1 || undefined);
  return worked.flatMap((parcel, index) => {
    const day = dayFromToday(Math.floor(index / perDay) - DAYS_WORKED);
    const minutes = FIRST_FLIGHT_MINUTES + (index % perDay) * MINUTES_PER_PARCEL;
    const clientTime = new Date(Date.parse(dayStart(day)) + minutes * MINUTE_MS).toISOString();
    const status = index === worked.length - 1 ? 'in_progress' : 'completed';
    const outcome = index % 53 === 20 ? inTurn(setbacks, index) : ({ status } as const);
    return changesFor(parcel, { ...outcome, clientTime, aircraftId, lat: parcel.lat, lng: parcel.lng });
  });
}

async function seedJointJob(lead: Person, pilots: Person[]) {
  const job = await createJob(lead, {
    name: '너른면 벼 1차 공동방제',
    crop: '벼',
    defaultPesticide: '트리사이클라졸 액상수화제',
    startDate: dayFromToday(-DAYS_WORKED),
    endDate: dayFromToday(4),
    parcels: seasonParcels(2000),
    members: pilots,
  });
  // One share stays unassigned, to be handed out in the app.
  const shares = splitEvenly(job.parcels, pilots.length + 1);
  const changes = [];
  for (const [index, pilot] of pilots.entries()) {
    const share = sortByCode(inTurn(shares, index));
    await assign(lead, job, share, pilot);
    changes.push({ pilot, made: mornings(share, 90 - index * 14, `C4CM-000${index + 1}`) });
  }
  // Sent day by day, so that History reads in the order the work was done.
  for (let days = -DAYS_WORKED; days < 0; days++) {
    for (const { pilot, made } of changes) {
      const thatDay = made.filter(({ clientTime }) => koreanDay(clientTime) === dayFromToday(days));
      await applyChanges(pilot, job.id, thatDay);
    }
  }
}

async function seedIndividualJob(lead: Person) {
  const job = await createJob(lead, {
    name: '한영수 농가 콩 방제',
    type: 'individual',
    crop: '콩',
    defaultPesticide: '에토펜프록스 유제',
    parcels: seasonParcels(6, 2).map((parcel) => ({
      ...parcel,
      grower: '한영수',
      growerPhone: '010-0000-0417',
    })),
  });
  await applyChanges(lead, job.id, mornings(job.parcels, 1, 'C4CM-0009'));
}

/** Fills an empty server through its API, as a crew would. */
export async function seedDemo(url: string) {
  const organisation = '너른들 방제단';
  const lead = await signUp(url, demoLead.name, {
    email: demoLead.email,
    organisation,
    operatorRegNo: '2027-0142',
  });
  const pilots: Person[] = [];
  for (const { name, email } of demoPilots) pilots.push(await signUp(url, name, { email, organisation }));
  await seedIndividualJob(lead);
  await seedJointJob(lead, pilots);
}
