import {
  changeOutcomeSchema,
  correctionSchema,
  decisionStates,
  queuedActionSchema,
  rulingSchema,
  type WorkState,
} from '@pestwork/core';
import { z } from 'zod';

const ownerAct = <Kind extends string, Body extends z.ZodType>(kind: Kind, body: Body) =>
  z.object({ kind: z.literal(kind), actionId: z.string(), clientTime: z.string(), body });

/** What the owner does with a connection, on many parcels at once. It is queued only after a restore. */
const ownerActSchema = z.discriminatedUnion('kind', [
  ownerAct('correction', correctionSchema),
  ownerAct('ruling', rulingSchema),
]);
export type OwnerAct = z.infer<typeof ownerActSchema>;

export const savedChangeSchema = z.object({
  // Names are copied in so that the change stays readable after its project has gone. An owner's act has no parcel.
  parcelAddress: z.string().nullable(),
  parcelCode: z.string(),
  projectName: z.string(),
  projectId: z.string(),
  /** What is sent, the first time and every other. */
  payload: z.union([queuedActionSchema, ownerActSchema]),
  /** Tap order. */
  sequence: z.number(),
  /** Shared by the changes that one tap made. */
  tapId: z.string(),
  state: z.enum([
    'waiting',
    // Failed five times against a healthy server.
    'flagged',
    // Its project is closed to this user.
    'stranded',
    'refused',
    'applied',
  ]),
  attempts: z.number(),
  /** Until then, by the phone's clock, the tap can be undone. */
  heldUntilMs: z.number().optional(),
  /** The tap's time by a phone clock that was known to be slow. It stands in if that clock had been put right. */
  phoneTime: z.string().optional(),
  /** The refused changes that this one answers. */
  replaces: z.array(z.string()).optional(),
  /** The server's last answer. It stays while a restore has the change waiting again. */
  outcome: z
    .object({
      refusal: changeOutcomeSchema.shape.refusal,
      work: z.custom<WorkState | null>((work) => typeof work === 'object'),
      databaseId: z.string(),
      at: z.string(),
      receipt: z.string().optional(),
    })
    .optional(),
  /** What became of it in the owner's "To decide", and when this phone heard so. */
  decision: z.object({ state: z.enum(decisionStates).exclude(['waiting']), at: z.string() }).optional(),
});

export type StoredChange = z.infer<typeof savedChangeSchema>;
export type SavedChange = StoredChange & { neverSent: boolean };

export const idOf = (change: Pick<SavedChange, 'payload'>) => change.payload.actionId;
