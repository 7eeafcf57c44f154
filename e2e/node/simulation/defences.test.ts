import { randomUUID } from 'node:crypto';
import { Refusal } from '@pestwork/core';
import { expect, test } from 'vitest';
import { SESSION_KEY } from '@/storage/keys';
import { HOLD_MS } from '@/store/holds';
import { simulate } from './simulate';

const MOST_SEEDS = 60;

/** Rewrites the changes of each batch on their way to the server, and gives the answers their ids back. */
const rewriteChanges = (rewrite) => async (send, name, call) => {
  if (name !== 'sendChanges') return send(name, call);
  const { changes } = call.body;
  const reply = await send(name, { ...call, body: { ...call.body, changes: changes.map(rewrite) } });
  return {
    ...reply,
    outcomes: reply.outcomes.map((outcome, at) => ({ ...outcome, actionId: changes[at].actionId })),
  };
};

function disguiseResends() {
  const sent = new Set();
  return rewriteChanges((change) => {
    const actionId = sent.has(change.actionId) ? randomUUID() : change.actionId;
    sent.add(actionId);
    return { ...change, actionId };
  });
}

function guessVersions() {
  const versions = new Map();
  return rewriteChanges((change) => {
    const version = versions.has(change.afterActionId)
      ? versions.get(change.afterActionId) + 1
      : change.version;
    versions.set(change.actionId, version);
    return { ...change, version, afterActionId: undefined };
  });
}

function hideFailingStorage() {
  let healthy;
  return async (send, name, call) => {
    const reply = await send(name, call).catch((error) => {
      if (error.code !== 'storage_unavailable') throw error;
      if (name !== 'checkHealth') throw new Refusal('server_fault');
      return healthy;
    });
    if (reply?.databaseId) healthy = { databaseId: reply.databaseId, serverTime: reply.serverTime };
    return reply;
  };
}

function withoutProofOfWrites(send, name, call) {
  if (name === 'listParcels')
    return send(name, { ...call, query: { cursor: call.query.cursor?.split('~').at(-1) } });
  return send(
    name,
    name === 'sendChanges' ? { ...call, body: { ...call.body, lastReceipt: undefined } } : call,
  );
}

function isJson(text) {
  try {
    return JSON.parse(text) !== undefined;
  } catch {
    return false;
  }
}

const keyValueWith =
  (changed) =>
  ({ keyValue }) => ({ keyValue: { ...keyValue, ...changed(keyValue) } });

const quiet = { rollBack: 0, damage: 0 };

const sabotages = {
  'the server cannot recognise a resend': {
    tamper: disguiseResends(),
    weights: { ...quiet, lose: 80 },
    found: /applied too often|applied, yet shown as refused|must hear once|refused with no rival/,
  },
  'a follower does not name its predecessor': {
    tamper: rewriteChanges((change) => ({ ...change, afterActionId: undefined })),
    weights: { ...quiet, review: 0 },
    found: /refused with no rival/,
  },
  'a follower guesses the next version': {
    tamper: guessVersions(),
    weights: { ...quiet, review: 0, tap: 250 },
    found: /its author never saw|refused with no rival/,
  },
  'a tap is not held': {
    weaken: ({ schedule }) => ({
      schedule(task, delayMs) {
        if (delayMs === HOLD_MS) queueMicrotask(task);
        return schedule(task, delayMs);
      },
    }),
    weights: { tapAndUndo: 60 },
    found: /before its hold was over/,
  },
  'a phone does not learn what the owner decided': {
    tamper: (send, name, call) => send(name, name === 'lookUpDecisions' ? { body: { actionIds: [] } } : call),
    weights: { ...quiet, review: 0 },
    found: /a decided card stayed open/,
  },
  'tabs do not read each other’s writes': {
    weaken: () => ({ otherTabs: null }),
    weights: { ...quiet, tabs: 100, lookAtSyncStatus: 200, signOut: 0, expireToken: 0, loseSecretsKey: 0 },
    found: /"Everything is sent" without|applied too often/,
  },
  'a tab sends without waiting for the others': {
    weaken: ({ otherTabs }) => ({ otherTabs: otherTabs && { ...otherTabs, catchUp: async () => {} } }),
    weights: { ...quiet, tabs: 60, withdrawInARace: 100 },
    found: /applied too often/,
  },
  'a damaged value is passed over in silence': {
    weaken: keyValueWith(({ multiGet }) => ({
      multiGet: async (keys) => (await multiGet(keys)).filter(([, text]) => isJson(text)),
    })),
    weights: { ...quiet, damage: 60 },
    found: /lost: |"Everything is sent" without/,
  },
  'a refused removal goes unnoticed': {
    weaken: keyValueWith(({ multiRemove }) => ({ multiRemove: (keys) => multiRemove(keys).catch(() => {}) })),
    weights: { ...quiet, refuseWrites: 60, withdraw: 80, fillDisk: 0 },
    found: /applied too often/,
  },
  'a phone that can write nothing forgets what it has sent': {
    weaken: ({ secrets }) => ({
      secrets: {
        ...secrets,
        setItemAsync: async (key, text) => key === SESSION_KEY && secrets.setItemAsync(key, text),
      },
    }),
    weights: { ...quiet, withdrawAfterAnUnrecordedSend: 60 },
    found: /applied too often/,
  },
  'a server with failing storage passes its health check': {
    tamper: hideFailingStorage(),
    weights: { ...quiet, failServerStorage: 20 },
    found: /flagged for the server's fault/,
  },
  'nothing shows that the database was put back': {
    tamper: withoutProofOfWrites,
    weights: { ...quiet, rollBack: 6, backUp: 6 },
    found: /lost: |deep-equal|must hear once|a restore changed the record|a decided card stayed open/,
  },
  'lost work comes back without its receipts': {
    tamper: rewriteChanges((change) => ({ ...change, receipt: undefined })),
    weights: { ...quiet, backUp: 0, review: 0 },
    found: /a restore changed the record/,
  },
  'corrections do not come back': {
    tamper: (send, name, call) =>
      name === 'correctRecord' && call.body.receipt ? send('checkHealth', {}) : send(name, call),
    weights: { ...quiet, backUp: 0, correct: 60 },
    found: /lost: correction/,
  },
};

test.each(Object.keys(sabotages))('the simulation fails when %s', { timeout: 600_000 }, async (name) => {
  const { found, ...sabotage } = sabotages[name];
  await expect(simulate(1, MOST_SEEDS, sabotage)).rejects.toThrow(found);
});
