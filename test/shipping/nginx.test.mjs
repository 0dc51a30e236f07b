import assert from 'node:assert/strict';
import { once } from 'node:events';
import { chmodSync, mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { ROOT, run, scratchFolder, serve, startProcess, verifyPack, verifyWebApp, writeSmallPack } from './support.mjs';

const CLI = join(ROOT, 'dist/cli/main.mjs');

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Debian's nginx with the documented rules, serving `folder`/site. */
async function startNginx(t, folder) {
  const address = `127.0.0.1:${await freePort()}`;
  const temporary = ['client_body', 'fastcgi', 'proxy', 'scgi', 'uwsgi'].map((name) => `${name}_temp_path temp;`);
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; events {}
    http {
      include /etc/nginx/mime.types; access_log off; ${temporary.join(' ')}
      server { listen ${address}; root site; include "${join(ROOT, 'docs/nginx.conf')}"; }
    }`,
  );
  // Started as root, its workers run as nobody.
  chmodSync(folder, 0o755);
  const nginx = startProcess(t, '/usr/sbin/nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr']);
  while (!(await fetch(`http://${address}/`, { method: 'HEAD' }).catch(() => false))) {
    assert.equal(nginx.exitCode, null, 'nginx ended before it answered');
    await setTimeout(50);
  }
  return `http://${address}`;
}

async function rulesFor(url) {
  const response = await fetch(url);
  const body = await response.text();
  const names = ['content-security-policy', 'referrer-policy', 'x-content-type-options'];
  if (response.ok) names.push('cache-control');
  const headers = Object.fromEntries(names.map((name) => [name, response.headers.get(name)]));
  return { status: response.status, isPage: body.includes('id="root"'), ...headers };
}

test('the static site on nginx', async (t) => {
  run(ROOT, 'npm', 'run', 'build');
  const folder = scratchFolder();
  run(folder, CLI, 'site', '--out', 'site');
  const origin = await startNginx(t, folder);
  const sample = await verifyPack(origin);
  const bundle = `${origin}/pack/${sample.url}`;

  await t.test('100 parallel downloads all verify', async () => {
    await Promise.all(Array.from({ length: 100 }, () => verifyPack(origin)));
  });

  await t.test('a download resumes', async () => {
    const response = await fetch(bundle, { headers: { range: 'bytes=1000-' } });
    assert.deepEqual([response.status, (await response.arrayBuffer()).byteLength], [206, sample.sizeBytes - 1000]);
  });

  await t.test("caching, fallback and policy are those of the project's own server", async (t) => {
    const own = await serve(t, CLI, folder);
    const routes = ['/', '/index.html', '/tiers', '/creature/mr.mime?level=2', '/sw.js', '/pack/manifest.json'];
    const missing = ['/pack/gone.zip', '/_expo/gone.js', '/assets/gone.png', '/icons/gone.png'];
    for (const path of [...routes, ...missing, `/pack/${sample.url}`, ...(await verifyWebApp(origin))]) {
      assert.deepEqual(await rulesFor(origin + path), await rulesFor(own + path), path);
    }
  });

  await t.test('SQLite comes compressed, with the type that lets it compile as it arrives', async () => {
    const { headers } = await fetch(`${origin}/sqlite3.wasm`, { method: 'HEAD' });
    assert.deepEqual([headers.get('content-type'), headers.get('content-encoding')], ['application/wasm', 'gzip']);
  });

  await t.test('an update in place shows at once, and a download of the old bundle can finish', async () => {
    run(folder, CLI, 'site', '--pack', writeSmallPack(join(folder, 'source'), '2'), '--out', 'site');
    const { version, sizeBytes } = await verifyPack(origin);
    assert.equal(version, '2');
    assert.ok((await (await fetch(origin)).text()).includes(`name="bundle-bytes" content="${sizeBytes}"`));
    assert.equal((await fetch(bundle, { method: 'HEAD' })).status, 200);
  });

  await t.test("another site's folder is refused", () => {
    mkdirSync(join(folder, 'blog'));
    writeFileSync(join(folder, 'blog/index.html'), '<h1>My blog</h1>');
    assert.throws(() => run(folder, CLI, 'site', '--out', 'blog'), /belongs to another site/);
  });
});
