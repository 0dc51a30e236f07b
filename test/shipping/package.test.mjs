import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { ROOT, run, scratchFolder, serve, verifyPack, verifyWebApp, writeSmallPack } from './support.mjs';

const SOURCES = {
  "npm pack's tarball": (folder) =>
    join(folder, run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder).trim()),
  // A repository of the files as they are now, so that uncommitted changes are tested too.
  'a local git URL': (folder) => {
    const repository = join(folder, 'project.git');
    const git = (...args) => run(ROOT, 'git', '--git-dir', repository, '--work-tree', ROOT, ...args);
    run(folder, 'git', 'init', '--bare', repository);
    git('add', '--all');
    git('-c', 'user.name=Test', '-c', 'user.email=test@example.org', 'commit', '--no-gpg-sign', '--message', 'Test');
    return `git+${pathToFileURL(repository)}`;
  },
};

for (const [name, prepareSource] of Object.entries(SOURCES)) {
  test(`installed from ${name}, on Node ${process.versions.node}`, async (t) => {
    const home = scratchFolder();
    writeFileSync(join(home, 'package.json'), '{}');
    run(home, 'npm', 'install', '--no-audit', '--no-fund', '--prefer-offline', prepareSource(home));
    const cli = join(home, 'node_modules/.bin/creature-reference');
    const source = writeSmallPack(join(home, 'my pack'));

    await t.test('it brings neither React Native nor another Node', () => {
      for (const unwanted of ['react', 'react-native', 'expo', 'node']) {
        assert.equal(existsSync(join(home, 'node_modules', unwanted)), false, unwanted);
      }
    });

    await t.test('serve has the whole app and the sample', async (t) => {
      const origin = await serve(t, cli, home);
      await verifyWebApp(origin);
      assert.equal((await verifyPack(origin)).packId, 'sample');
    });

    await t.test('check, build and serve --pack take a pack', async (t) => {
      run(home, cli, 'check', 'my pack');
      run(home, cli, 'build', 'my pack', '--out', 'built');
      const built = JSON.parse(readFileSync(join(home, 'built/manifest.json'), 'utf8'));
      assert.deepEqual(await verifyPack(await serve(t, cli, home, '--pack', 'my pack')), built);
    });

    await t.test('a mistake gets a message and a failing exit code', () => {
      writeFileSync(join(source, 'elements.csv'), 'id,name\nwater,Water\n');
      for (const args of [['check'], ['serve', '--port', '0', '--pack']]) {
        const { status, stdout, stderr } = spawnSync(cli, [...args, source], { encoding: 'utf8' });
        assert.equal(status, 1);
        assert.match(stdout + stderr, /creatures\.csv, row 2/);
        assert.doesNotMatch(stderr, /^\s+at /m);
      }
    });
  });
}
