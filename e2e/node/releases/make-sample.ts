import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { pullParcels } from '@/store/parcels';
import { chooseLanguage, rememberMapView, savePreferences } from '@/store/preferences';
import { refreshProject, refreshProjects } from '@/store/projects';
import { recordStatus, requestReset } from '@/store/queue';
import { callServer } from '@/store/server';
import { connect } from '../../../scripts/samples/api';
import { uploadWorkbook } from '../../../scripts/samples/crew';
import { samplePaddies } from '../../../scripts/samples/paddies';
import { parcelWorkbook } from '../../../scripts/samples/parcel-workbook';
import { backUp } from '../../../server/src/cli/backups/back-up';
import { copyRows } from '../../../server/src/cli/backups/copy-rows';
import { withDatabase } from '../../../server/src/cli/existing-database';
import { recordRestore } from '../../../server/src/ledger/restores';
import { reportHeader } from '../../../server/src/testing/crew';
import { scratchStorage } from '../../../server/src/testing/databases';
import { sampleProject } from '../../../server/src/testing/test-server';
import { openCrew, SENDS } from '../sync/crew';
import { readPhone, readServer, sampleFiles } from './sample';

const sprayedBy = (pilot, { id, version }) => ({
  requestId: 'correction',
  reason: '휴대폰 방전',
  status: 'completed',
  completedBy: pilot.id,
  parcels: [{ id, version }],
});

/** Gives its one parcel. */
async function sideProject({ api }, name, member) {
  const projectId = (await api.createProject({ body: { ...sampleProject, name } })).project.id;
  const { invitation } = await api.invite({ projectId, body: {} });
  await member?.api.joinProject({ body: { code: invitation.code } });
  return (await api.addParcel({ projectId, body: { code: 'B-1', areaM2: 500, lat: 36, lng: 127 } })).parcel;
}

async function show(phone, { projectId }) {
  await phone.dispatch(refreshProjects());
  await phone.dispatch(pullParcels(projectId));
}

/** Puts a row in every table. */
async function organise(crew) {
  const { owner, pilot, projectId, parcels, settings, clock } = crew;
  await crew.whileStopped(() =>
    withDatabase(settings, (database) => database.write((tx) => recordRestore(tx, clock.iso()))),
  );
  const lead = { api: connect(crew.url(), owner.token) };
  await owner.api.editProfile({ body: { displayName: '김민준', organisation: '너른들 방제단' } });
  await pilot.api.editProfile({ body: { displayName: '박서연' } });
  await uploadWorkbook(lead, projectId, await parcelWorkbook(samplePaddies(47).slice(-3)));
  await owner.api.removeParcel({ projectId, parcelId: parcels[7].id });
  await owner.api.assignParcels({ projectId, body: { parcelIds: [parcels[0].id], assigneeId: pilot.id } });
  await owner.api.invite({ projectId, body: { email: 'invited@example.com' } });
  const leaver = await crew.admit(await crew.signUp('leaver'));
  await leaver.api.removeMember({ projectId, userId: leaver.id });
  await pilot.api.sendPosition({ projectId, body: { lat: 35.8, lng: 126.9, accuracyM: 5 } });
  await crew.ownerMarks(parcels[6], 'completed');
  await lead.api.createReport({
    projectId,
    body: { ...reportHeader, requestId: 'report' },
  });

  const details = { grower: '이순자', growerPhone: '010-0000-0001', caution: '북쪽에 벌통' };
  await owner.api.editParcel({ projectId, parcelId: parcels[0].id, body: details });
  await owner.api.correctRecord({ projectId, body: sprayedBy(pilot, parcels[5]) });
  const ruling = { requestId: 'ruling', decision: 'dismiss', actionIds: ['not-back-yet'], receipt: null };
  await owner.api.repeatRuling({ projectId, body: ruling });
  await owner.api.deleteProject({ projectId: (await sideProject(owner, '지운 방제', leaver)).projectId });
}

async function strandOne({ owner, pilot, phone }) {
  const parcel = await sideProject(owner, '닫힌 방제', pilot);
  const { projectId } = parcel;
  await show(phone, parcel);
  await owner.api.removeMember({ projectId, userId: pilot.id });
  await phone.dispatch(
    recordStatus({ projectId, parcelIds: [parcel.id], status: 'completed', source: 'sheet' }),
  );
  await phone.flush();
}

/** Leaves an action of every kind and in every state, and one that arrived although its answer did not. */
async function work(crew) {
  const { phone, parcels, projectId } = crew;
  await phone.dispatch(chooseLanguage('ko'));
  await phone.dispatch(savePreferences({ aircraftId: 'T40-7', satellite: true, locationExplained: true }));
  await phone.dispatch(rememberMapView(projectId, { lat: 35.8, lng: 126.9, zoom: 17 }));
  await strandOne(crew);
  const own = await sideProject(crew.pilot, '개인 방제');
  await show(phone, own);
  await phone.dispatch(
    callServer('correctRecord', { projectId: own.projectId, body: sprayedBy(crew.pilot, own) }),
  );
  await phone.dispatch(refreshProject(projectId));
  await phone.pull();

  await crew.refuseCompletions([parcels[8]]);
  await crew.ownerDecides('accept');
  await phone.pull();
  await crew.ownerMarks(parcels[1], 'excluded', '인근에 벌통');
  await phone.mark([parcels[0], parcels[1]], 'completed', { position: { lat: 35.8, lng: 126.9 } });
  await phone.flush();
  await phone.pull();

  phone.gateway.fail('proxyError', SENDS);
  await phone.mark(parcels[2], 'completed');
  while (phone.lists.flagged.length === 0) await phone.flush();
  phone.gateway.mend();

  phone.gateway.fail('loseReply', SENDS);
  await phone.mark(parcels[3], 'in_progress');
  await phone.flush();
  phone.loseSignal();
  await phone.mark(parcels[3], 'completed');
  await phone.mark(parcels[4], 'interrupted', { reason: '바람이 강함', note: '=절반 남음' });
  await phone.note(parcels[5], '농로가 막힘');
  await phone.dispatch(requestReset({ projectId, parcelIds: [parcels[0].id] }));
  await phone.flush();
}

async function dumpAsPostgres(settings) {
  const postgres = await scratchStorage('postgres');
  await withDatabase(settings, (from) => withDatabase(postgres, (to) => copyRows(from, to)));
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', postgres.databaseUrl], {
    encoding: 'utf8',
  });
  await postgres.remove();
  // Comments, psql's own commands, and settings that older servers lack.
  return dump.replace(/^((--|\\|SET ).*)?\n/gm, '');
}

/** Writes what this version stores after a morning's work. The PostgreSQL dump needs `pg_dump`. */
export async function makeSample(folder, { withPostgres }) {
  const crew = await openCrew(9);
  const { owner, projectId, phone, settings } = crew;
  await organise(crew);
  await work(crew);

  const files = sampleFiles(folder);
  const save = (file, value) => writeFile(file, `${JSON.stringify(value, null, 1)}\n`);
  await mkdir(folder, { recursive: true });
  await save(files.expected, {
    projectId,
    owner: { email: owner.email, token: owner.token },
    server: await readServer(crew.url(), owner.token, projectId),
    phone: readPhone(phone, projectId),
  });
  const { entries, secrets } = phone.disk;
  await save(files.phone, { entries: Object.fromEntries(entries), secrets: Object.fromEntries(secrets) });
  await backUp(settings, files.sqlite);
  if (withPostgres) await writeFile(files.postgres, await dumpAsPostgres(settings));
}
