import { Refusal, type EndpointName, type RefusalCode } from '@pestwork/core';
import { Unreachable } from '../api-client';

/** `offline` loses the request; `lost_reply` carries it out and loses the answer. */
export type Fault = RefusalCode | 'offline' | 'lost_reply';

/** What stands between the clients and the backend. With no endpoint named, a setting holds for all. */
export class Faults {
  private planned: { fault: Fault; only: EndpointName | undefined; times: number }[] = [];
  private delays = new Map<EndpointName | undefined, number>();

  /** Fails the next call, or the next `times` calls. `stale_version` is the 409. */
  fail(fault: Fault, { only, times = 1 }: { only?: EndpointName; times?: number } = {}) {
    this.planned.push({ fault, only, times });
  }

  delay(ms: number, only?: EndpointName) {
    this.delays.set(only, ms);
  }

  clear() {
    this.planned = [];
    this.delays.clear();
  }

  /** `answer` is told when it must treat the status changes that it carries as conflicts. */
  async carry(name: EndpointName, answer: (conflict: boolean) => unknown) {
    const plan = this.planned.find(({ only = name, times }) => only === name && times > 0);
    if (plan) plan.times -= 1;
    const ms = this.delays.get(name) ?? this.delays.get(undefined);
    if (ms) await new Promise((resolve) => setTimeout(resolve, ms));

    const conflict = plan?.fault === 'stale_version' && (name === 'changeStatus' || name === 'sendChanges');
    if (!plan || conflict) return answer(conflict);
    if (plan.fault === 'lost_reply') answer(false);
    throw plan.fault === 'offline' || plan.fault === 'lost_reply'
      ? new Unreachable()
      : new Refusal(plan.fault);
  }
}
