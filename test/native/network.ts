// The native halves of expo/fetch and netinfo. Requests are real, and go to loopback only.
import { get, type ClientRequest, type IncomingMessage } from 'node:http';
import { DeviceEventEmitter } from 'react-native';
import { phone } from './phone';

class NativeResponse extends globalThis.expo.SharedObject<Record<string, (...details: unknown[]) => void>> {
  message?: IncomingMessage;

  get status(): number {
    return this.message?.statusCode ?? -1;
  }

  get _rawHeaders(): [string, string][] {
    return Object.entries(this.message?.headers ?? {}).map(([name, value]) => [name, String(value)]);
  }

  /** Like the phones, it sends bytes on as they come and never waits for its reader. */
  async startStreaming(): Promise<null> {
    this.message
      ?.on('data', (bytes) => this.emit('didReceiveResponseData', new Uint8Array(bytes)))
      .on('end', () => this.emit('didComplete'))
      .on('error', (error) => this.emit('didFailWithError', error.message));
    return null;
  }

  cancelStreaming(): void {}
}

class NativeRequest {
  private request?: ClientRequest;

  constructor(private readonly response: NativeResponse) {}

  start(url: string, { headers }: { headers: [string, string][] }): Promise<void> {
    phone().requests.push(url);
    return new Promise((resolve, reject) => {
      if (!phone().isConnected || phone().isKilled) throw new Error('The Internet connection appears to be offline.');
      if (!url.startsWith('http://127.0.0.1:')) throw new Error(`A test may not reach ${url}.`);
      this.request = get(url, { headers: Object.fromEntries(headers), agent: false }, (message) => {
        this.response.message = message.on('error', () => {});
        resolve();
      }).on('error', reject);
    });
  }

  cancel(): void {
    this.request?.destroy();
  }
}

export const fetchModule = { NativeRequest, NativeResponse };

// With no `isInternetReachable`, as on iOS, netinfo would probe a server unless it was told not to.
const connection = (): object => ({ isConnected: phone().isConnected, type: phone().isConnected ? 'wifi' : 'none' });

export const netInfoModule = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => connection(),
};

/** Turns airplane mode off or on, and tells the app. */
export function setConnected(isConnected: boolean): void {
  phone().isConnected = isConnected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
}
