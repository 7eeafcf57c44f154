import { Refusal } from '@pestwork/core';
import { ChangeStore, type SavedChange } from '@/storage/change-store';
import { storedDocument, type StoredDocument } from '@/storage/document';
import { accountRoot, removeUnder } from '@/storage/key-value';
import { ParcelCache } from '@/storage/parcel-cache';
import type { Session } from '@/storage/session-vault';
import type { HttpTransport } from '../api/http-transport';
import type { AppServices, Wake } from '../app-services';
import { idOf, reviewGroups } from './chains';
import { ChangeQueue } from './change-queue';
import { ParcelMirror, type MirrorState } from './parcel-mirror';
import { deriveView } from './parcel-view';
import { planRetry, planTap, type PlanContext, type Tap } from './plan-changes';
import { ProjectDirectory, type DirectoryState } from './project-directory';
import { QueueSender } from './queue-sender';
import { ServerLink, type LinkState } from './server-link';

export type SyncEvent =
  | { kind: 'link'; state: LinkState }
  | { kind: 'projects'; state: DirectoryState }
  | { kind: 'queue'; changes: readonly SavedChange[] }
  | { kind: 'parcels'; projectId: string; state: MirrorState | null }
  | { kind: 'signed_out' };

/** Wires together all that one signed-in account keeps and sends. It ends with `stop`, at sign-out. */
export class AccountSync {
  readonly userId: string;
  readonly token: string;
  readonly link: ServerLink;
  readonly directory: ProjectDirectory;
  readonly queue: ChangeQueue;
  readonly sender: QueueSender;
  /** For workbooks. Like `link.api`, it reports a lost connection, token or project. */
  readonly transport: HttpTransport;

  private readonly cache: ParcelCache;
  private readonly mirrors = new Map<string, ParcelMirror>();
  private stopWatching = () => {};

  constructor(
    private readonly services: AppServices,
    { token, user }: Session,
    private emit: (event: SyncEvent) => void,
  ) {
    this.userId = user.id;
    this.token = token;
    this.link = new ServerLink(services.connect({ token }), () => services.now(), this.document('link'), {
      changed: (state) => this.emit({ kind: 'link', state }),
      reconnected: () => void this.sender.flush(),
      signedOut: () => this.emit({ kind: 'signed_out' }),
      accessLost: (projectId) => this.closeProject(projectId),
    });
    this.transport = (endpoint, call, options) =>
      this.link.watch(call, () => services.openTransport({ token })(endpoint, call, options));
    this.directory = new ProjectDirectory(this.link.api, this.document('projects'), {
      changed: (state) => this.emit({ kind: 'projects', state }),
      listed: (projectIds) => inBackground(this.keepOnly(projectIds)),
    });
    this.cache = new ParcelCache(services.keyValue, user.id, (projectId) =>
      this.mirrors.get(projectId)?.noteEvicted(),
    );
    const changeStore = new ChangeStore(services.keyValue, user.id, () => this.cache.evictOne());
    this.queue = new ChangeQueue(changeStore, (changes) => this.emit({ kind: 'queue', changes }));
    this.sender = new QueueSender(
      this.queue,
      this.link,
      services,
      (projectId) => void this.mirrors.get(projectId)?.pull(),
    );
  }

  document<T>(name: string): StoredDocument<T> {
    return storedDocument(this.services.keyValue, accountRoot(this.userId) + name);
  }

  /** Resolves once the phone's own copy is ready; it waits for no network. */
  async start() {
    await Promise.all([this.link.load(), this.directory.load(), this.queue.load()]);
    // The projects list and Sync status show these parcels with the changes that wait on them.
    for (const { projectId, state } of this.queue.changes) {
      if (state !== 'applied' && this.directory.find(projectId)) this.mirror(projectId);
    }
    this.stopWatching = this.services.watchWakes((wake) => this.wake(wake));
    void this.directory.refresh();
    void this.sender.flush();
  }

  stop() {
    this.emit = () => {};
    this.stopWatching();
    this.sender.stop();
    this.directory.close();
    for (const mirror of this.mirrors.values()) mirror.close();
  }

  /** After `stop`: removes what the server can give again, and leaves the queue. */
  async forgetCopies() {
    await this.cache.removeAllBut([]);
    await this.document('projects').remove();
  }

  /** After `stop`, for a deleted account. */
  async forgetEverything() {
    await this.forgetCopies();
    await removeUnder(this.services.keyValue, accountRoot(this.userId));
  }

  /** Makes this the project on screen, and fetches what has changed in it. */
  async pullParcels(projectId: string) {
    if (!this.directory.find(projectId)) return;
    this.cache.currentProjectId = projectId;
    await this.mirror(projectId).pull();
  }

  /** Resolves once the changes are in storage. Rejects, with nothing saved, if they could not be put there. */
  async record(tap: Tap, aircraftId: string | null) {
    const frozen = { clientTime: new Date(this.link.now()).toISOString(), aircraftId };
    const { recorded, skipped } = await this.queue.add(() =>
      planTap(tap, frozen, this.planContext(tap.projectId)),
    );
    this.services.afterPaint(() => void this.sender.flush());
    return { recorded, skipped };
  }

  /** Saves a refused group again, as new changes on the parcel as it is now. */
  async retryRefused(actionId: string) {
    await this.queue.add(() => {
      const group = reviewGroups(this.queue.changes).find((changes) => changes.map(idOf).includes(actionId));
      return group?.[0] ? planRetry(group, this.planContext(group[0].projectId)) : { changes: [] };
    });
    void this.sender.flush();
  }

  closeProject(projectId: string) {
    this.directory.remove(projectId);
    this.closeMirror(projectId);
    inBackground(this.queue.strand(projectId));
    inBackground(this.cache.remove(projectId));
  }

  private async keepOnly(projectIds: string[]) {
    for (const projectId of this.mirrors.keys()) {
      if (!projectIds.includes(projectId)) this.closeMirror(projectId);
    }
    await Promise.all([this.cache.removeAllBut(projectIds), this.queue.unstrand(projectIds)]);
    await this.sender.flush();
  }

  private wake(wake: Wake) {
    if (wake === 'network_lost') this.link.markUnreachable();
    void this.sender.flush();
  }

  private planContext(projectId: string): PlanContext {
    const project = this.directory.find(projectId);
    const copy = this.mirrors.get(projectId)?.state.copy;
    if (!project || !copy) throw new Refusal(project ? 'not_found' : 'not_member');
    const saved = this.queue.changes;
    return {
      saved,
      view: deriveView(copy, saved, this.userId),
      actor: { userId: this.userId, role: project.role },
      projectName: project.name,
      newId: () => this.services.newId(),
    };
  }

  private mirror(projectId: string) {
    let mirror = this.mirrors.get(projectId);
    if (!mirror) {
      mirror = new ParcelMirror(projectId, this.link.api, this.cache, {
        changed: (state) => this.emit({ kind: 'parcels', projectId, state }),
        rolledBack: () =>
          inBackground(
            this.queue
              .resendApplied((change) => change.projectId === projectId)
              .then(() => this.sender.flush()),
          ),
      });
      this.mirrors.set(projectId, mirror);
    }
    return mirror;
  }

  private closeMirror(projectId: string) {
    this.mirrors.get(projectId)?.close();
    this.mirrors.delete(projectId);
    this.emit({ kind: 'parcels', projectId, state: null });
  }
}

/** Housekeeping that the next launch or refresh does again if storage fails now. */
const inBackground = (work: Promise<unknown>) => void work.catch(() => undefined);
