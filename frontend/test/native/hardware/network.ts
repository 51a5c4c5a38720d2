import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

// The native half of Expo's fetch, over Node's sockets. Its JavaScript half, form encoding included, is real.

export const network = { connected: true, open: new Set<ClientRequest>() };

const { SharedObject, modules } = globalThis.expo;

class NativeResponse extends SharedObject {
  incoming!: IncomingMessage;

  get status() {
    return this.incoming.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.incoming.headers).map(([name, value]) => [name, String(value)]);
  }

  async startStreaming() {
    this.incoming
      .on('data', (chunk) => this.emit('didReceiveResponseData', new Uint8Array(chunk)))
      .on('end', () => this.emit('didComplete'))
      .on('error', (error) => this.emit('didFailWithError', error.message));
    return null;
  }

  cancelStreaming() {
    this.incoming.destroy();
  }

  async arrayBuffer() {
    return new Uint8Array(await buffer(this.incoming)).buffer;
  }

  async text() {
    return (await buffer(this.incoming)).toString();
  }
}

class NativeRequest {
  private outgoing?: ClientRequest;
  private readonly response: NativeResponse;

  constructor(response: NativeResponse) {
    this.response = response;
  }

  start(url, { method, headers }, body) {
    return new Promise((resolve, reject) => {
      if (!/^http:\/\/(localhost|127\.0\.0\.1):/.test(url)) throw new Error(`A test asked for ${url}`);
      if (!network.connected) throw new Error('The Internet connection appears to be offline.');

      const outgoing = request(
        url,
        { method, headers: Object.fromEntries(headers), agent: false },
        (incoming) => {
          this.response.incoming = incoming;
          resolve(this.response);
        },
      );
      network.open.add(outgoing);
      outgoing.on('error', reject).on('close', () => network.open.delete(outgoing));
      this.outgoing = outgoing.end(body ? Buffer.from(body) : undefined);
    });
  }

  cancel() {
    this.outgoing?.destroy(new Error('Cancelled'));
  }
}

modules.ExpoFetchModule = { NativeRequest, NativeResponse };
