import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tempFolder, writePackSource } from '@test/pack-source';
import { expect, it } from 'vitest';
import { withProgress } from './progress';

function run(...args) {
  const command = ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), ...args];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  expect(stderr).not.toMatch(/^\s+at /m);
  return { status, output: stdout + stderr };
}

const ends = (status, text) => ({ status, output: expect.stringContaining(text) });

it('takes an author from an empty folder to a first update', () => {
  const [source, out] = [tempFolder(), tempFolder()];
  const manifest = () => readFileSync(join(out, 'manifest.json'), 'utf8');
  expect(run('init', source).status).toBe(0);
  expect(run('build', source, '--out', out, '--strict')).toEqual(ends(0, '3 creatures'));
  const first = manifest();

  const markers = join(source, 'markers.csv');
  writeFileSync(markers, readFileSync(markers, 'utf8').replace(/chest-1.*\n/, ''));
  expect(run('check', source, '--previous', out)).toEqual(ends(0, 'markers: 1 removed (chest-1)'));
  expect(run('build', source, '--out', out, '--strict')).toEqual(ends(1, 'Removed from markers: chest-1'));
  expect(manifest()).toBe(first);
  expect(run('build', source, '--out', out).status).toBe(0);
  expect(manifest()).not.toBe(first);
});

it('tells a wrong pack, a wrong command and a failure apart', () => {
  const source = writePackSource();
  expect(run('--help')).toEqual(ends(0, 'Exit codes'));
  expect(run('check', writePackSource({ 'elements.csv': null }))).toEqual(ends(1, 'elements.csv: error'));
  for (const command of ['init', 'sample']) expect(run(command, source)).toEqual(ends(3, 'is not empty'));
  expect(run('build', source)).toEqual(ends(2, '--out'));
  expect(run('build', source, '--out', join(source, 'pack.json'))).toEqual(ends(3, 'pack.json'));
});

it('shows each step on one line of a terminal, and clears it', async () => {
  let screen = '';
  const terminal = { isTTY: true, write: (text) => (screen = (screen + text).split('\r\x1b[K').at(-1)) };
  await withProgress(terminal, async (show) => {
    show({ step: 'Checking', done: 0, total: 1 });
    show({ step: 'Zipping', done: 3, total: 8 });
    expect(screen).toMatch(/^Zipping: 3 of 8 \(\d+ s\)$/);
  });
  expect(screen).toBe('');
});
