import { clientFrom, type Credentials } from '../api-client';
import { asJson, dispatch } from './dispatch';
import { Faults } from './faults';
import { insertParcel, type NewParcel } from './parcels';
import { found, Records } from './records';

export type { NewParcel };

/** The API without a server, for tests. Clients that connect to one backend see each other's work. */
export function createInMemoryBackend({ now = () => Date.now() }: { now?: () => number } = {}) {
  const records = new Records(now);
  const faults = new Faults();

  return {
    faults,

    /** Pass `Faults` of its own to a client that should not share the others' troubles. */
    connect: ({ token }: Credentials, link = faults) =>
      clientFrom((name, call) =>
        link.carry(name, (conflict) => dispatch(records, name, call, token, conflict)),
      ),

    /** Stands in for the import, which needs the server's spreadsheet reader. */
    seedParcels(projectId: string, parcels: NewParcel[]) {
      const project = found(records.projects.get(projectId));
      const user = found(records.userOf(project.fields.ownerId));
      return asJson(parcels.map((parcel) => insertParcel({ records, project, user }, parcel)));
    },

    expireTokens: () => records.tokens.clear(),
  };
}

export type InMemoryBackend = ReturnType<typeof createInMemoryBackend>;
export { Faults };
