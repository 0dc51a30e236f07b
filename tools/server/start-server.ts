import { once } from 'node:events';
import { createServer, STATUS_CODES } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import servePrecompressed from 'express-static-gzip';
import { SECURITY_HEADERS } from './security-headers';
import { renderIndexPage, type Site } from './site';
import { FILE_PATHS, HASHED_PATHS, INDEX_FILE, PACK_FOLDER } from './site-layout';

export interface RunningServer {
  /** Without a trailing slash. */
  url: string;
  port: number;
  /** Cuts open connections too. Safe to call twice. */
  stop: () => Promise<void>;
}

function cacheControl(path: string): string {
  if (HASHED_PATHS.test(path)) return 'public, max-age=31536000, immutable';
  // Without no-store, Chromium reads a download into memory as fast as it comes, ahead of the app's writing to disk.
  return path.endsWith('.zip') ? 'no-store' : 'no-cache';
}

/** Express's own handler would send the stack trace. */
const sendStatusOnly: ErrorRequestHandler = ({ status = 500, headers = {} }, _request, response, _next) => {
  if (response.headersSent) return void response.destroy();
  response.removeHeader('Content-Encoding');
  response.status(status).set(headers).set('Cache-Control', 'no-store').type('text').send(STATUS_CODES[status]);
};

function createApp(site: Site): Express {
  const sendPage: RequestHandler = async (_request, response) => {
    response.type('html').send(await renderIndexPage(site));
  };
  const files = { index: false, redirect: false, cacheControl: false } as const;

  return express()
    .disable('x-powered-by')
    .use((request, response, next) => {
      response.set(SECURITY_HEADERS).set('Cache-Control', cacheControl(request.path));
      next();
    })
    .get(`/${INDEX_FILE}`, sendPage)
    .use(`/${PACK_FOLDER}`, express.static(site.pack, files))
    .use(
      servePrecompressed(site.webApp, {
        index: false,
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: files,
      }),
    )
    .all(FILE_PATHS, (_request, _response, next) => next({ status: 404 }))
    .get(/^\//, sendPage)
    .use(sendStatusOnly);
}

/** Serves the web app and a pack. Port 0 takes any free port. */
export async function startServer(site: Site, { port = 0, host = '127.0.0.1' } = {}): Promise<RunningServer> {
  const server = createServer(createApp(site)).listen(port, host);
  await once(server, 'listening');
  const bound = (server.address() as AddressInfo).port;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${bound}`,
    port: bound,
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
