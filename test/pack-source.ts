import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buildPack, type BuildResult } from '../tools/compiler/build-pack';

/** Contents by path inside the pack folder. Null leaves out a file of the minimal pack. */
export type PackFiles = Record<string, string | Uint8Array | null>;

/** The text of a pack.json: the minimal pack's, with these settings on top. */
export function packJson(settings: object = {}): string {
  return JSON.stringify({ id: 'test-pack', name: 'Test pack', version: '1.0.0', ...settings });
}

export const MINIMAL_PACK = {
  'pack.json': packJson(),
  'elements.csv': 'id,name\nfire,Fire\nwater,Water\ngrass,Grass\n',
  'creatures.csv': `id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd
cindle,1,Cindle,fire,45,60,40,70,50,65
brookit,2,Brookit,water,55,45,60,55,65,40
mossling,3,Mossling,grass|water,70,50,65,45,55,30
`,
} satisfies PackFiles;

/** An image of one colour, for an icon or a map. */
export function plainSvg(width: number, height: number, color = '#3366aa'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="${color}"/></svg>`;
}

let root: string | undefined;

/** A new empty folder, which is removed when the process ends. */
export function tempFolder(): string {
  if (root === undefined) {
    const created = mkdtempSync(join(tmpdir(), 'pack-test-'));
    process.once('exit', () => rmSync(created, { recursive: true, force: true }));
    root = created;
  }
  return mkdtempSync(join(root, 'folder-'));
}

/** Writes `files` over a minimal valid pack, and gives its folder. */
export function writePackSource(files: PackFiles = {}): string {
  const folder = tempFolder();
  for (const [path, contents] of Object.entries<PackFiles[string]>({ ...MINIMAL_PACK, ...files })) {
    if (contents === null) continue;
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), contents);
  }
  return folder;
}

/** Builds `files`, laid over a minimal valid pack, with the real compiler. */
export async function buildTestPack(
  files: PackFiles = {},
  outFolder = tempFolder(),
): Promise<BuildResult & { outFolder: string }> {
  return { ...(await buildPack(writePackSource(files), outFolder)), outFolder };
}
