import { clientFrom, Unreachable } from '@/services/api/api-client';

/** Holds every request and reply until the simulation delivers, loses or repeats it. */
export class Network {
  packets = [];

  constructor(reachServer) {
    this.reachServer = reachServer;
  }

  connect(hasSignal, { token }) {
    return clientFrom(
      (name, call) =>
        new Promise((resolve, reject) => {
          if (!hasSignal()) reject(new Unreachable());
          else this.packets.push({ token, name, call: structuredClone(call), resolve, reject });
        }),
    );
  }

  /** Moves a request to the server, or its reply to the phone. */
  async advance(packet) {
    if (packet.reply) return this.take(packet).reply();
    packet.reply = await this.reachServer(packet).then(
      (value) => () => packet.resolve(value),
      (error) => () => packet.reject(error),
    );
  }

  lose(packet) {
    this.take(packet).reject(new Unreachable());
  }

  loseAll() {
    for (const packet of [...this.packets]) this.lose(packet);
  }

  /** The phone gives up, but a copy of the request is still on its way. */
  delay(packet) {
    this.lose(packet);
    this.packets.push({ ...packet, reply: undefined, resolve() {}, reject() {} });
  }

  take(packet) {
    this.packets.splice(this.packets.indexOf(packet), 1);
    return packet;
  }
}
