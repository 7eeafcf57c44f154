import { join } from 'node:path';
import { sortByCode } from '@pestwork/core';
import { selectParcelView } from '@/store/parcels';
import { selectDecided } from '@/store/queue-lists';
import { connect } from '../../../scripts/samples/api';
import { rowsOf } from '../../../server/src/testing/workbooks';

export const sampleFiles = (folder) => ({
  sqlite: join(folder, 'pestwork.sqlite'),
  postgres: join(folder, 'postgres.sql'),
  phone: join(folder, 'phone.json'),
  expected: join(folder, 'expected.json'),
});

const asJson = (value) => JSON.parse(JSON.stringify(value));

/** All that the owner can read of the project, apart from the notice of a restore. */
export async function readServer(url, token, projectId) {
  const api = connect(url, token);
  const { reports } = await api.listReports({ projectId });
  const file = await api.readReportFile({ reportId: reports[0].id });
  return asJson({
    profile: await api.readProfile(),
    project: { ...(await api.readProject({ projectId })), restore: undefined },
    parcels: sortByCode((await api.listParcels({ projectId })).parcels),
    history: (await api.listHistory({ projectId })).entries.filter(({ action }) => action !== 'restore'),
    decisions: await api.listDecisions({ projectId }),
    refusedCompletions: await api.listRefusedCompletions({ projectId }),
    invitations: await api.listInvitations({ projectId }),
    positions: await api.listPositions({ projectId }),
    reports,
    reportLine: (await rowsOf(file.bytes)).at(-2),
  });
}

const payloads = (changes) => changes.map(({ payload }) => payload);

/** All that the pilot's screens are drawn from. */
export const readPhone = ({ state, lists }, projectId) =>
  asJson({
    email: state.session.user.email,
    preferences: state.preferences,
    projects: state.projects.projects,
    people: state.projects.people,
    parcels: Object.fromEntries(
      selectParcelView(state, projectId).parcels.map((parcel) => [parcel.code, parcel]),
    ),
    waiting: payloads(lists.waiting),
    withdrawable: lists.waiting.map(({ neverSent }) => neverSent),
    flagged: payloads(lists.flagged),
    stranded: payloads(lists.stranded),
    decided: payloads(selectDecided(state)),
    bundles: state.queue.bundles,
    reviews: lists.reviews.map(({ changes }) => payloads(changes)),
  });
