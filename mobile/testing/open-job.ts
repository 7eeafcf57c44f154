import { createInMemoryBackend } from '@/services/api/in-memory';
import { createProject, renderApp, signUp } from './render-app';

/**
 * Kim's project with the pilots Park and Lee, and parcels … of 1,000 m², 90 m apart from west to east.
 * `details` is how many, or a list of what each has besides.
 */
export async function openJob(details, fields = {}) {
  const backend = createInMemoryBackend();
  const [kim, park, lee] = [
    await signUp(backend, 'Kim'),
    await signUp(backend, 'Park'),
    await signUp(backend, 'Lee'),
  ];
  const projectId = (await createProject(kim, fields, [park, lee])).id;
  const parcels = backend.seedParcels(
    projectId,
    Array.from(Array.isArray(details) ? details : { length: details }, (own, at) => ({
      code: `A-${at + 1}`,
      areaM2: 1000,
      lat: 36,
      lng: 127 + at / 1000,
      ...own,
    })),
  );
  let taps = 0;

  const stored = async (id = projectId) => (await kim.api.listParcels({ projectId: id })).parcels;
  return {
    ...{ backend, kim, park, lee, projectId, parcels, stored },
    /** Starts the app at the project's home, or at a screen on top of it. */
    show: (person, name, params) =>
      renderApp(
        person.phone,
        { name: 'Project', params: { projectId } },
        ...(name ? [{ name, params: { projectId, ...params } }] : []),
      ),
    assign: (some, person) =>
      kim.api.assignParcels({
        projectId,
        body: { parcelIds: some.map(({ id }) => id), assigneeId: person.user.id },
      }),
    mark: (person, { id, version }, status, details = {}) =>
      person.api.changeStatus({
        parcelId: id,
        body: {
          actionId: `tap-${(taps += 1)}`,
          version,
          status,
          clientTime: new Date().toISOString(),
          ...details,
        },
      }),
    /** The assignee of each parcel on the server, by name. */
    async holders() {
      const now = await stored();
      const nameOf = (id) => [kim, park, lee].find(({ user }) => user.id === id)?.user.displayName ?? null;
      return parcels.map(({ id }) => nameOf(now.find((parcel) => parcel.id === id).assigneeId));
    },
  };
}
