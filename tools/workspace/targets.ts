import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MANIFEST_FILE } from '@/schema/manifest';
import { readManifest } from '../server/site';
import { buildIfStale, type Target } from './build-if-stale';
import { runExpo } from './expo';
import { CLI_FOLDER, FIXTURE_FOLDER, PHONE_FOLDER, ROOT, SAMPLE_PACK_FOLDER, WEB_APP_FOLDER } from './folders';

// Each builder is imported when it is needed, so that a start with nothing to build is quick.

const APP_INPUTS = [
  'src/**',
  '{app.config.ts,babel.config.js,metro.config.js,tsconfig.json,package-lock.json}',
  '.env*',
];
const APP_SETTINGS = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();

const web: Target = {
  title: 'the web app',
  folder: WEB_APP_FOLDER,
  inputs: [...APP_INPUTS, '{public,tools/web}/**', 'tools/server/{security-headers,site-layout}.ts'],
  settings: APP_SETTINGS,
  build: async (folder) => (await import('../web/build-web')).buildWeb(folder),
};

const sample: Target = {
  title: 'the sample pack',
  folder: SAMPLE_PACK_FOLDER,
  inputs: ['tools/{sample,compiler}/**', 'src/schema/*.ts', 'package-lock.json'],
  async build(folder) {
    const { writeSampleSource } = await import('../sample/write-sample');
    const { buildPack } = await import('../compiler/build-pack');
    const source = await mkdtemp(join(tmpdir(), 'creature-sample-'));
    try {
      await writeSampleSource(source);
      await buildPack(source, folder);
    } finally {
      await rm(source, { recursive: true, force: true });
    }
  },
};

/** The sample under fixed names, which a phone build's imports need. */
const fixture: Target = {
  title: 'the phone fixture',
  folder: FIXTURE_FOLDER,
  inputs: [`dist/sample/${MANIFEST_FILE}`],
  async build(folder) {
    const manifest = await readManifest(SAMPLE_PACK_FOLDER);
    const url = 'bundle.zip';
    await copyFile(join(SAMPLE_PACK_FOLDER, manifest.url), join(folder, url));
    await writeFile(join(folder, MANIFEST_FILE), JSON.stringify({ ...manifest, url }));
  },
};

/** Hermes bytecode for both phones. It shows that every import resolves there, with no native SDK. */
const phone: Target = {
  title: 'the iOS and Android bundles',
  folder: PHONE_FOLDER,
  inputs: [...APP_INPUTS, `dist/fixture/${MANIFEST_FILE}`],
  settings: APP_SETTINGS,
  async build(folder) {
    const report = await runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder]);
    console.log(report.match(/^.*\.hbc.*$/gm)?.join('\n'));
  },
};

const cli: Target = {
  title: 'the command line',
  folder: CLI_FOLDER,
  inputs: ['{tools,src/schema,src/rules}/**', 'package*.json'],
  build: async (folder) => (await import('./build-cli')).buildCli(folder),
};

const TARGETS = new Map(Object.entries({ web, sample, fixture, phone, cli }));

/** Brings the named folders of dist/ up to date, in the order given. */
export async function buildTargets(names: string[]): Promise<void> {
  for (const name of names) {
    const target = TARGETS.get(name);
    if (!target) throw new Error(`There is no target "${name}". Choose from: ${[...TARGETS.keys()].join(', ')}.`);
    await buildIfStale(ROOT, target);
  }
}
