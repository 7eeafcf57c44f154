import { lastReceiptOf } from '@pestwork/core';
import { z } from 'zod';
import { erase, keysUnder, readEntries, succeeds } from './key-value';
import { bundleKey, bundleRoot, readBundleKey, type Bundle } from './keys';
import { worth, type Room } from './room';
import { savedChangeSchema, type SavedChange } from './saved-change';
import { decode, encode } from './stored-value';

// Android cannot read back an entry of over 2 MB.
const LONGEST_TEXT = 900_000;

const { sequence, parcelCode, parcelAddress, payload } = savedChangeSchema.shape;

const bundleKind = {
  name: 'bundle',
  schema: z.object({
    projectName: z.string(),
    rows: z.array(z.tuple([sequence, parcelCode, parcelAddress, payload, z.string().nullable()])),
  }),
};

type Applied = Omit<SavedChange, 'tapId' | 'state' | 'attempts' | 'neverSent'>;

/** Applied changes, packed away in case the server is restored from a backup. */
export class AcknowledgedWork {
  /** Bundles that are back in the queue. Their keys may still be there. */
  private readonly unpacked = new Set<string>();

  constructor(private readonly room: Room) {}

  async list() {
    const keys = await keysUnder(this.room.store, bundleRoot(this.room.userId));
    return keys.map(readBundleKey).filter((bundle) => !this.unpacked.has(this.key(bundle)));
  }

  /** Takes changes of one project and database, in tap order. Answers whether there was room. */
  async add(changes: readonly Applied[]) {
    const last = changes.at(-1);
    if (!last?.outcome) return false;
    const key = this.key({
      projectId: last.projectId,
      databaseId: last.outcome.databaseId,
      answeredMs: Date.parse(last.outcome.at),
      lastSequence: last.sequence,
      lastReceipt: lastReceiptOf(changes.flatMap(({ outcome }) => outcome?.receipt ?? [])) ?? '',
    });
    const text = encode({
      projectName: last.projectName,
      rows: changes.map((change) => [
        change.sequence,
        change.parcelCode,
        change.parcelAddress,
        change.payload,
        change.outcome?.receipt ?? null,
      ]),
    } satisfies z.infer<typeof bundleKind.schema>);
    this.unpacked.delete(key);
    return text.length <= LONGEST_TEXT && this.room.write([[key, text]], worth.openProject);
  }

  async read(bundle: Bundle): Promise<SavedChange[]> {
    const [entry] = await readEntries(this.room.store, [this.key(bundle)]);
    const { projectName = '', rows = [] } = decode(bundleKind, entry?.[1]) ?? {};
    const { projectId, databaseId } = bundle;
    const at = new Date(bundle.answeredMs).toISOString();
    return rows.map(([sequence, parcelCode, parcelAddress, payload, receipt]) => ({
      ...{ parcelAddress, parcelCode, projectName, projectId, payload, sequence },
      tapId: payload.actionId,
      state: 'applied',
      attempts: 0,
      neverSent: false,
      outcome: { refusal: null, work: null, databaseId, at, receipt: receipt ?? undefined },
    }));
  }

  /** For a bundle whose changes wait again. Unless the queue could store those, it stays for the next launch. */
  async putAside(bundle: Bundle, areChangesStored: boolean) {
    this.unpacked.add(this.key(bundle));
    if (areChangesStored) await succeeds(this.remove([bundle]));
  }

  remove(bundles: readonly Bundle[]) {
    return erase(this.room.store, bundles.map(this.key));
  }

  private key = (bundle: Bundle) => bundleKey(this.room.userId, bundle);
}
