import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { ROOT } from './folders';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const NO_NETWORK = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1' };

/** Runs an Expo command without its network calls and returns what it printed. A failure carries its error output. */
export async function runExpo(args: string[], { cwd = ROOT, env = {} } = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...process.env, ...NO_NETWORK, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}
