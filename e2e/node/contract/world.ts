import type { EndpointName, RefusalCode, Status, StatusChange } from '@pestwork/core';
import { expect } from 'vitest';
import {
  callByName,
  clientFrom,
  type ApiClient,
  type Credentials,
  type PickedFile,
} from '@/services/api/api-client';
import type { ParcelSheet } from '@/services/api/in-memory/workbooks';

export const PASSWORD = 'paddy-field-7';
export const JULY_JOB = {
  name: 'Rice field spray',
  type: 'joint',
  startDate: '2027-07-14',
  endDate: '2027-07-16',
} as const;

export const expectRefusal = (call: Promise<unknown>, code: RefusalCode) =>
  expect(call).rejects.toMatchObject({ code });

/** The people, clock and backend of one run of the contract. It notes which endpoints have answered. */
export class World {
  readonly answered = new Set<EndpointName>();
  backend!: (credentials: Credentials) => ApiClient;
  /** The sheet as a file that this backend can read. */
  listFile!: (sheet: ParcelSheet) => PickedFile | Promise<PickedFile>;
  nowMs = Date.parse('2027-07-14T00:00:00Z');
  private lastNumber = 0;

  now = () => new Date(this.nowMs).toISOString();
  pass = (ms: number) => (this.nowMs += ms);

  connect(token: string | null) {
    const api = this.backend({ token });
    return clientFrom(async (name, call) => {
      const reply = await callByName(api, name, call);
      this.answered.add(name);
      return reply;
    });
  }

  async signUp(displayName: string) {
    // Everyone comes from one address, which may make only so many accounts an hour.
    this.pass(40_000);
    const email = `person-${(this.lastNumber += 1)}@farm.example`;
    const { token, user } = await this.connect(null).signIn({
      body: { email, password: PASSWORD, createAccount: true },
    });
    const api = this.connect(token);
    await api.editProfile({ body: { displayName } });
    return { api, email, id: user.id };
  }

  change = (status: Status, fields: Partial<StatusChange> = {}) => ({
    actionId: `tap-${(this.lastNumber += 1)}`,
    version: 1,
    status,
    clientTime: this.now(),
    ...fields,
  });

  /** A project with an owner, a pilot and the parcel A-001. */
  async startJob() {
    const [owner, pilot] = [await this.signUp('Owner'), await this.signUp('Pilot')];
    const projectId = (await owner.api.createProject({ body: JULY_JOB })).project.id;
    const { code } = (await owner.api.invite({ projectId, body: {} })).invitation;
    await pilot.api.joinProject({ body: { code } });
    const addParcel = async (parcelCode: string) =>
      (await owner.api.addParcel({ projectId, body: { code: parcelCode, areaM2: 3000, lat: 36, lng: 127 } }))
        .parcel;
    return { owner, pilot, projectId, code, addParcel, parcel: await addParcel('A-001') };
  }
}
