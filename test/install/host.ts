import { once } from 'node:events';
import { cpSync, readdirSync, rmSync } from 'node:fs';
import { createServer, get, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { startServer } from '@tools/server/start-server';
import { scratchFolder } from '../packs';

export interface Exchange {
  response: ServerResponse;
  /** Asks the real server, with the app's headers unless others are given. */
  ask(headers?: IncomingHttpHeaders): Promise<IncomingMessage>;
}

/** Answers one request in the server's place. */
export type Interference = (exchange: Exchange) => unknown;

/** The product's server behind a proxy that can spoil the manifest and the bundle. Both are on loopback. */
export interface Host {
  url: string;
  manifestUrl: string;
  /** Each applies until it is removed. */
  interfere: { manifest?: Interference; bundle?: Interference };
  /** The first byte that each request for a bundle asked for. */
  offsets: number[];
  /** The path of every request so far. */
  requests: string[];
  publish(pack: string): void;
  stop(): Promise<void>;
}

export async function passOn({ response, ask }: Exchange, headers?: IncomingHttpHeaders): Promise<void> {
  const answer = await ask(headers);
  answer.pipe(response.writeHead(answer.statusCode!, answer.headers));
}

/** Sends the real server's headers, and returns its body to be sent by hand. */
export async function holdBody({ response, ask }: Exchange): Promise<Buffer> {
  const answer = await ask();
  response.writeHead(answer.statusCode!, answer.headers).flushHeaders();
  return buffer(answer);
}

export async function startHost(pack: string, webApp = scratchFolder()): Promise<Host> {
  const published = scratchFolder();
  const server = await startServer({ webApp, pack: published });

  const proxy = createServer(({ url = '/', headers: asked }, response) => {
    const ask: Exchange['ask'] = async (headers = asked) =>
      (await once(get(server.url + url, { headers, agent: false }), 'response'))[0];
    host.requests.push(url);
    const isBundle = url.endsWith('.zip');
    if (isBundle) host.offsets.push(Number(asked.range?.match(/\d+/)?.[0] ?? 0));
    const interference = isBundle ? host.interfere.bundle : url.startsWith('/pack/') && host.interfere.manifest;
    Promise.resolve((interference || passOn)({ response, ask })).catch(() => response.destroy());
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const host: Host = {
    url,
    manifestUrl: `${url}/pack/manifest.json`,
    interfere: {},
    offsets: [],
    requests: [],
    publish(next) {
      for (const name of readdirSync(published)) rmSync(join(published, name));
      cpSync(next, published, { recursive: true });
    },
    async stop() {
      proxy.close().closeAllConnections();
      await server.stop();
      rmSync(published, { recursive: true });
    },
  };
  host.publish(pack);
  return host;
}
