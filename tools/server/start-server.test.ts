import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type RunningServer, startServer } from './start-server';

const SCRIPT = '/_expo/static/js/web/entry-1a2b.js';
const MANIFEST = {
  packId: 'test',
  version: '1',
  schemaVersion: 1,
  sizeBytes: 10,
  unpackedBytes: 20,
  checksum: `sha256:${'0'.repeat(64)}`,
  url: 'bundle-1.zip',
};

let folder: string;
let server: RunningServer;
const request = (path: string, headers = {}) => fetch(server.url + path, { headers, cache: 'force-cache' });

beforeAll(async () => {
  // A dot in a parent folder's name must not hide the site.
  folder = await mkdtemp(join(tmpdir(), '.server-'));
  const files = {
    'web/index.html': '<p>%BUNDLE_BYTES% bytes</p>',
    'web/sw.js': 'worker',
    [`web${SCRIPT}`]: 'plain',
    [`web${SCRIPT}.br`]: brotliCompressSync('from brotli'),
    [`web${SCRIPT}.gz`]: gzipSync('from gzip'),
    'pack/manifest.json': JSON.stringify(MANIFEST),
    'pack/bundle-1.zip': '0123456789',
    'private.txt': 'not part of the site',
  };
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), content);
  }
  server = await startServer({ webApp: join(folder, 'web'), pack: join(folder, 'pack') });
});

afterAll(async () => {
  await server.stop();
  await rm(folder, { recursive: true });
});

test('listens on loopback unless told otherwise', () => {
  expect(server.url).toBe(`http://127.0.0.1:${server.port}`);
});

test.each(['/', '/index.html', '/tiers', '/creature/mr.mime', '/creature/odd.js?level=3', '/entry/a%2Fb/c'])(
  'answers %s with the page, which holds the size of the served pack',
  async (route) => {
    const response = await request(route);
    expect(await response.text()).toBe('<p>10 bytes</p>');
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(response.headers.get('content-security-policy')).toContain("default-src 'none'");
  },
);

test.each(['/pack/bundle-0.zip', '/pack/', '/_expo/static/js/web/gone.js', '/assets/gone.png'])(
  'answers the missing file %s with a 404 that nothing caches',
  async (path) => {
    const response = await request(path);
    expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
  },
);

test('lets only files with a hashed name be cached without asking', async () => {
  const caching = async (path: string) => (await request(path)).headers.get('cache-control');
  expect(await caching(SCRIPT)).toContain('immutable');
  expect(await caching('/sw.js')).toBe('no-cache');
  expect(await caching('/pack/manifest.json')).toBe('no-cache');
  expect(await caching(`/pack/${MANIFEST.url}`)).toBe('no-store');
});

test.each([
  ['gzip, br', 'from brotli'],
  ['gzip', 'from gzip'],
  ['identity', 'plain'],
])('sends the precompressed file that suits "%s"', async (accepted, body) => {
  const response = await request(SCRIPT, { 'accept-encoding': accepted });
  expect(await response.text()).toBe(body);
  expect(response.headers.get('content-type')).toContain('javascript');
});

test('resumes a bundle only while it is the same file', async () => {
  const etag = (await request('/pack/bundle-1.zip')).headers.get('etag')!;
  const outcome = async (headers: object) => {
    const response = await request('/pack/bundle-1.zip', headers);
    return [response.status, await response.text(), response.headers.get('content-range')];
  };
  expect(await outcome({ range: 'bytes=6-', 'if-range': etag })).toEqual([206, '6789', 'bytes 6-9/10']);
  expect(await outcome({ range: 'bytes=6-', 'if-range': '"another"' })).toEqual([200, '0123456789', null]);
  expect(await outcome({ range: 'bytes=10-' })).toEqual([416, 'Range Not Satisfiable', 'bytes */10']);
  expect(await outcome({ 'if-none-match': etag })).toEqual([304, '', null]);
});

test.each(['/../private.txt', '/pack/../private.txt', '/pack/%2e%2e/private.txt', '/pack/..%2fprivate.txt', '/%E0%A4'])(
  'shows neither an outside file nor a stack trace for %s',
  async (path) => {
    // fetch would tidy the path before sending it.
    const body = await new Promise<string>((resolve) =>
      get({ host: '127.0.0.1', port: server.port, path }, async (response) =>
        resolve((await response.toArray()).join('')),
      ),
    );
    expect(body).not.toMatch(/not part of the site|node_modules/);
  },
);
