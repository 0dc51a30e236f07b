import { mkdir, mkdtemp, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildIfStale } from './build-if-stale';

async function project() {
  const root = await mkdtemp(join(tmpdir(), 'workspace-'));
  onTestFinished(() => rm(root, { recursive: true }));
  await mkdir(join(root, 'src'));
  const input = join(root, 'src/a.ts');
  await writeFile(input, 'one');
  const build = vi.fn(async (folder: string) => writeFile(join(folder, 'a.js'), await readFile(input)));
  const target = { title: 'the test', folder: join(root, 'dist/out'), inputs: ['src/**'], build };
  await buildIfStale(root, target);
  return { root, input, target, output: () => readFile(join(target.folder, 'a.js'), 'utf8') };
}

test('a touched file and a new test are no reason to build', async () => {
  const { root, input, target } = await project();
  await utimes(input, 1, 1);
  await writeFile(join(root, 'src/a.phone.test.tsx'), 'test');
  await buildIfStale(root, target);
  expect(target.build).toHaveBeenCalledTimes(1);
});

test('changed content, a changed setting and a deleted output each cause a build', async () => {
  const { root, input, target, output } = await project();
  await writeFile(input, 'two');
  await buildIfStale(root, target);
  expect(await output()).toBe('two');
  await buildIfStale(root, { ...target, settings: 'another origin' });
  await rm(target.folder, { recursive: true });
  await buildIfStale(root, { ...target, settings: 'another origin' });
  expect(target.build).toHaveBeenCalledTimes(4);
});

test('a failed build leaves the last output, and is tried again', async () => {
  const { root, input, target, output } = await project();
  await writeFile(input, 'two');
  target.build.mockRejectedValueOnce(new Error('syntax error'));
  await expect(buildIfStale(root, target)).rejects.toThrow('syntax error');
  expect(await output()).toBe('one');
  expect(await readdir(join(root, 'dist'))).toEqual(['.out.inputs', 'out']);
  await buildIfStale(root, target);
  expect(await output()).toBe('two');
});
