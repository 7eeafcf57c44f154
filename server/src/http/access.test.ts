import { fillPath } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { clientOf } from '../testing/client';
import { dumpTables, reportHeader, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

/** Stated here apart from the endpoints' own, so that loosening a rule takes two deliberate edits. */
const accessRules = {
  public: ['GET /health', 'GET /web-settings.json', 'POST /auth/signin'],
  signed_in: [
    'POST /auth/signout',
    'GET /me',
    'PATCH /me',
    'DELETE /me',
    'POST /me/password',
    'DELETE /me/invitations/:invitationId',
    'DELETE /me/deleted-projects/:deletedId',
    'POST /me/decisions',
    'GET /projects',
    'POST /projects',
    'POST /join',
    'POST /join/preview',
    'GET /import-template.xlsx',
  ],
  member: [
    'GET /projects/:projectId',
    'GET /projects/:projectId/parcels',
    'PATCH /parcels/:parcelId',
    'POST /parcels/:parcelId/notes',
    'POST /projects/:projectId/changes',
    'DELETE /projects/:projectId/members/:userId',
    'PUT /projects/:projectId/location',
    'DELETE /projects/:projectId/location',
    'GET /projects/:projectId/locations',
    'GET /projects/:projectId/history',
    'GET /projects/:projectId/history.xlsx',
  ],
  owner: [
    'PATCH /projects/:projectId',
    'DELETE /projects/:projectId',
    'POST /projects/:projectId/next-round',
    'POST /projects/:projectId/import',
    'POST /projects/:projectId/parcels',
    'PATCH /projects/:projectId/parcels/:parcelId',
    'DELETE /projects/:projectId/parcels/:parcelId',
    'POST /projects/:projectId/assignments',
    'POST /projects/:projectId/shares',
    'GET /projects/:projectId/parcels.xlsx',
    'POST /projects/:projectId/corrections',
    'GET /projects/:projectId/decisions',
    'POST /projects/:projectId/decisions',
    'POST /projects/:projectId/rulings',
    'GET /projects/:projectId/refused-completions',
    'POST /projects/:projectId/refused-completions/:entryId',
    'GET /projects/:projectId/invitations',
    'POST /projects/:projectId/invitations',
    'DELETE /projects/:projectId/invitations/:invitationId',
    'GET /projects/:projectId/report-summary',
    'POST /projects/:projectId/report',
    'GET /projects/:projectId/reports',
    'GET /reports/:reportId/file',
  ],
};

const callers = ['signed out', 'outsider', 'removed member', 'member', 'owner'];
const [IN, NO_TOKEN, NOT_MEMBER, OWNER_ONLY] = [
  'let in',
  '401 not_signed_in',
  '403 not_member',
  '422 owner_only',
];
const answersByRule = {
  public: [IN, IN, IN, IN, IN],
  signed_in: [NO_TOKEN, IN, IN, IN, IN],
  member: [NO_TOKEN, NOT_MEMBER, NOT_MEMBER, IN, IN],
  owner: [NO_TOKEN, NOT_MEMBER, NOT_MEMBER, OWNER_ONLY, IN],
};

const stated = Object.entries(accessRules).flatMap(([rule, routes]) => routes.map((route) => [route, rule]));

describe.each(databaseKinds)('access to every route on %s', (kind) => {
  const registered = [];
  const server = serverForSuite(kind, {
    beforeRoutes: (app) =>
      app.addHook('onRoute', ({ method, url }) => void registered.push(`${method} ${url}`)),
  });

  it('has a stated rule for every registered route', () => {
    const routes = registered.map((route) => route.replace('HEAD', 'GET'));
    expect(new Set(routes)).toEqual(new Set(stated.map(([route]) => route)));
  });

  it.each(stated)('holds %s to the rule %s', async (route, rule) => {
    const { owner, pilot, mate, projectId, parcels, move, invite } = await setUpCrew(server, 2);
    await move(pilot, parcels[0], 'completed');
    await owner.call('removeMember', { projectId, userId: mate.id });
    const made = await owner.inject({
      method: 'POST',
      url: `/projects/${projectId}/report`,
      payload: reportHeader,
    });
    const [method, path] = route.split(' ');
    const url = fillPath(path, {
      projectId,
      parcelId: parcels[1].id,
      userId: pilot.id,
      invitationId: (await invite()).id,
      reportId: made.json().report.id,
    });

    const clients = [clientOf(server.app), await server.signUp(), mate, pilot, owner];
    for (const [at, client] of clients.entries()) {
      const response = await client.inject({ method, url });
      const answer = `${response.statusCode} ${response.statusCode >= 400 && response.json().error.code}`;
      const isTurnedAway = [NO_TOKEN, NOT_MEMBER, OWNER_ONLY].includes(answer) || response.statusCode >= 500;
      expect(isTurnedAway ? answer : IN, callers[at]).toBe(answersByRule[rule][at]);
    }
  });

  it("changes nothing when a member tries an owner's action", async () => {
    const { pilot, projectId, parcel } = await setUpCrew(server);
    await pilot.call('readProject', { projectId });
    const before = await dumpTables(server.database);
    for (const [method, path] of accessRules.owner.map((route) => route.split(' '))) {
      const payload = { name: 'Mine now', assigneeId: pilot.id, parcelIds: [parcel.id] };
      await pilot.inject({ method, url: fillPath(path, { projectId, parcelId: parcel.id }), payload });
    }
    expect(await dumpTables(server.database)).toEqual(before);
  });
});
