import {
  Refusal,
  type Actor,
  type BodyOf,
  type DecisionState,
  type DeletedProject,
  type EndpointName,
  type Endpoints,
  type FirstAnswer,
  type HistoryEntry,
  type Invitation,
  type LogAction,
  type MemberLocation,
  type ParamsOf,
  type Parcel,
  type Project,
  type ProjectFigures,
  type QueryOf,
  type ReplyOf,
  type User,
  type WaitingEntry,
} from '@pestwork/core';

export type ProjectFields = Omit<Project, 'role' | 'toDecide' | keyof ProjectFigures>;

export interface ProjectRecord {
  fields: ProjectFields;
  requestId: string | undefined;
  /** What a next round was asked to copy. */
  choices?: string;
  /** By user id, in joining order. */
  members: Map<string, { joinedAt: string; lastSeen: string | null }>;
  formerMemberIds: Set<string>;
  parcels: Map<string, Parcel>;
  removed: Map<string, Parcel>;
  /** Request id to the parcel that it added. */
  addedBy: Map<string, string>;
  changeNumber: number;
  /** The change number of each parcel's last write, removed parcels included. */
  writtenAt: Map<string, number>;
  log: HistoryEntry[];
  /** Refused completions and requests for a reset, oldest first. */
  decisions: { entry: HistoryEntry & WaitingEntry; actionId: string; state: DecisionState }[];
  /** By request id. */
  corrections: Map<string, { content: string; corrected: number; correctedAt: string }>;
  invitations: Map<string, Invitation>;
  locations: Map<string, Omit<MemberLocation, 'displayName'>>;
}

export class Records {
  readonly accounts = new Map<string, { user: User; password: string }>();
  /** Token to user id. */
  readonly tokens = new Map<string, string>();
  readonly projects = new Map<string, ProjectRecord>();
  /** By action id. */
  readonly outcomes = new Map<string, FirstAnswer>();
  /** Newest first. */
  deletionNotices: { userId: string; project: DeletedProject }[] = [];
  readonly databaseId = 'in-memory';
  private lastId = 0;

  constructor(readonly nowMs: () => number) {}

  now = () => new Date(this.nowMs()).toISOString();
  newId = (kind: string) => `${kind}-${(this.lastId += 1)}`;
  stamp = () => ({ serverTime: this.now(), databaseId: this.databaseId });
  userOf = (userId: string | null) => (userId === null ? undefined : this.accounts.get(userId)?.user);
  nameOf = (userId: string | null) => this.userOf(userId)?.displayName ?? null;
  accountAt = (email: string) => [...this.accounts.values()].find(({ user }) => user.email === email);
}

export interface SignedIn {
  records: Records;
  user: User;
  token: string;
}

export interface InProject extends SignedIn {
  project: ProjectRecord;
  actor: Actor;
  /** The backend was told to answer this call with a version conflict. */
  conflict: boolean;
}

interface ScopeByAccess {
  public: { records: Records };
  signed_in: SignedIn;
  member: InProject;
  owner: InProject;
}

/** A handler runs after its endpoint's access rule has passed and its input is parsed. */
export type Handlers = {
  [Name in EndpointName]: (
    scope: ScopeByAccess[Endpoints[Name]['access']],
    input: ParamsOf<Endpoints[Name]> & { body: BodyOf<Endpoints[Name]>; query: QueryOf<Endpoints[Name]> },
  ) => ReplyOf<Endpoints[Name]>;
};

export function found<T>(record: T | undefined): T {
  if (record === undefined) throw new Refusal('not_found');
  return record;
}

/** A PATCH keeps the fields that it leaves out. */
export const sentFields = <T extends object>(body: T) =>
  Object.fromEntries(Object.entries(body).filter(([, value]) => value !== undefined)) as Partial<T>;

export const roleIn = ({ fields }: ProjectRecord, userId: string) =>
  fields.ownerId === userId ? 'owner' : 'member';

export function markWritten(project: ProjectRecord, parcelId: string) {
  project.writtenAt.set(parcelId, (project.changeNumber += 1));
}

export function saveParcel(project: ProjectRecord, parcel: Parcel) {
  project.parcels.set(parcel.id, parcel);
  markWritten(project, parcel.id);
  return parcel;
}

export const waitingOn = ({ decisions }: ProjectRecord, parcelId: string) =>
  decisions.filter(({ entry, state }) => state === 'waiting' && entry.parcelId === parcelId);

export const aboutParcel = ({ id, code }: Parcel) => ({ parcelId: id, parcelCode: code });

/** Names are looked up when the log is read. */
export function writeLog(
  { records, project, user }: Pick<InProject, 'records' | 'project' | 'user'>,
  action: LogAction,
  details: Partial<HistoryEntry> = {},
) {
  const entry: HistoryEntry = {
    id: records.newId('entry'),
    projectId: project.fields.id,
    action,
    userId: user.id,
    clientTime: records.now(),
    serverTime: records.now(),
    timeAdjusted: false,
    ...{ userName: null, subjectId: null, subjectName: null, parcelId: null, parcelCode: null },
    ...{ fromStatus: null, toStatus: null, reason: null, note: null, aircraftId: null },
    ...{ count: null, lat: null, lng: null, completedAt: null, parcelAddress: null, subjectDeleted: false },
    ...sentFields(details),
  };
  project.log.push(entry);
  return entry;
}
