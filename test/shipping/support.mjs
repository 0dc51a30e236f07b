import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const run = (cwd, command, ...args) => execFileSync(command, args, { cwd, encoding: 'utf8', stdio: 'pipe' });

/** A folder outside the checkout, deleted when the process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'shipping-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function writeSmallPack(folder, version = '1') {
  const files = {
    'pack.json': JSON.stringify({ id: 'small', name: 'Small', version }),
    'elements.csv': 'id,name\nfire,Fire\n',
    'creatures.csv': 'id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd,icon\nash,1,Ash,fire,1,2,3,4,5,6,ash.svg\n',
    'ash.svg': '<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64"><circle cx="32" cy="32" r="30"/></svg>',
  };
  mkdirSync(folder, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return folder;
}

/** Starts a process that the end of the test stops. */
export function startProcess(t, command, args, options) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'inherit'], ...options });
  const exited = once(child, 'exit');
  t.after(async () => {
    child.kill();
    await exited;
  });
  return child;
}

/** Runs `serve` on a free port and gives the origin that it prints. */
export async function serve(t, cli, cwd, ...args) {
  const { stdout } = startProcess(t, cli, ['serve', '--port', '0', ...args], { cwd });
  for await (const line of createInterface(stdout)) {
    const origin = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
    if (origin) return origin[0];
  }
  assert.fail('serve ended without printing its address');
}

async function sha256Of(url, encoding) {
  const response = await fetch(url);
  assert.equal(response.status, 200, String(url));
  const hash = createHash('sha256');
  for await (const chunk of response.body) hash.update(chunk);
  return hash.digest(encoding);
}

/** Downloads the manifest and its bundle, checks one against the other, and gives the manifest. */
export async function verifyPack(origin) {
  const address = `${origin}/pack/manifest.json`;
  const manifest = await (await fetch(address)).json();
  assert.equal(`sha256:${await sha256Of(new URL(manifest.url, address), 'hex')}`, manifest.checksum);
  return manifest;
}

/** Checks every file that the service worker will ask for, as a browser would, and gives their paths. */
export async function verifyWebApp(origin) {
  const worker = await (await fetch(`${origin}/sw.js`)).text();
  const files = [...worker.matchAll(/url:"([^"]+)",revision:"([^"]+)",integrity/g)];
  for (const [, path, digest] of files) assert.equal(await sha256Of(origin + path, 'base64'), digest, path);
  const paths = files.map(([, path]) => path);
  for (const needed of [/\/entry-.*\.js$/, /\.wasm$/, /\.ttf$/]) assert.ok(paths.some((path) => needed.test(path)));
  return paths;
}
