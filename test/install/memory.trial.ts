// Measures and asserts no figure, so it is not among the tests. docs/installing.md has the command.
import { rmSync } from 'node:fs';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { startHost } from './host';
import { largePack } from './large-pack';
import { launchInstaller } from './launch-installer';

setFlagsFromString('--expose-gc');
const collectGarbage: () => void = runInNewContext('gc');

function liveMegabytes(): number {
  collectGarbage();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return (heapUsed + arrayBuffers) / 1e6;
}

test.each([48, 480])(
  "memory in use while the phone's code installs %i MB",
  async (megabytes) => {
    const pack = largePack(megabytes);
    const host = await startHost(pack);
    process.env.EXPO_PUBLIC_CONTENT_URL = host.manifestUrl;
    const app = await launchInstaller();

    const samples = [liveMegabytes()];
    const sampler = setInterval(() => samples.push(liveMegabytes()), 400);
    await app.installIfMissing();
    clearInterval(sampler);
    await host.stop();
    rmSync(pack, { recursive: true });

    expect(app.pack()?.catalog.creatures).toHaveLength(97);
    process.stdout.write(
      `${megabytes} MB: peak +${(Math.max(...samples) - samples[0]!).toFixed(0)} MB in ${samples.length} samples\n`,
    );
  },
  600_000,
);
