// npm runs `prepare` before it packs this project or installs it from git, when dist/ has to be built. It also runs it
// after installing a checkout's own packages, when that would only cost time.
import { spawnSync } from 'node:child_process';
import { sep } from 'node:path';

const { npm_command: command, npm_config_global: isGlobal, INIT_CWD: startedIn } = process.env;
const startedInCheckout = `${startedIn}${sep}`.startsWith(`${process.cwd()}${sep}`);
const isBeingPackaged = ['pack', 'publish'].includes(command) || isGlobal === 'true' || !startedInCheckout;

if (isBeingPackaged) {
  // Progress goes to stderr, because `npm pack` prints the tarball's name on stdout.
  const stdio = ['ignore', 2, 2];
  // The build's own packages go into this folder, whatever flags the outer command had.
  const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' };
  const { status } = spawnSync('npm run build', { shell: true, stdio, env });
  process.exitCode = status ?? 1;
}
