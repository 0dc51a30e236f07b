import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The device under the stand-ins. Each test gets a new one, and may set its public fields. */
class Phone {
  /** The space in the name shows up any path that was left percent-encoded. */
  readonly home = mkdtempSync(join(tmpdir(), 'creature phone-'));
  readonly documents = join(this.home, 'documents');

  isConnected = true;
  /** What the system says is free. */
  freeBytes = 64e9;
  /** What can really be written before the disk is full. */
  writableBytes = Infinity;
  /** The path that the next file or folder picker returns. Null is the player cancelling. */
  picked: string | null = null;
  clipboard = '';
  /** The unzip library waits for this after each piece that it writes. */
  whileUnzipping?: () => unknown;

  /** Every URL that the app has asked for. */
  readonly requests: string[] = [];
  /** Every change to the disk so far. */
  readonly steps: string[] = [];
  /** The app is killed just before this step, and can do nothing more until `endProcess`. */
  killAtStep = Infinity;

  readonly openHandles = new Set<{ close(): void }>();

  constructor() {
    mkdirSync(this.documents);
  }

  get isKilled(): boolean {
    return this.steps.length > this.killAtStep;
  }

  step(name: string): void {
    this.steps.push(name);
    if (this.isKilled) throw new Error('The app was killed.');
  }

  /** Writes in two halves, so that a kill or a full disk can leave a part behind. */
  write(name: string, bytes: Uint8Array, save: (part: Uint8Array) => void): void {
    const half = Math.floor(bytes.length / 2);
    for (const part of [bytes.subarray(0, half), bytes.subarray(half)]) {
      this.step(`write ${name}`);
      const fitting = part.subarray(0, Math.min(part.length, this.writableBytes));
      save(fitting);
      this.writableBytes -= fitting.length;
      this.freeBytes -= fitting.length;
      if (fitting.length < part.length) throw new Error('write failed: ENOSPC (No space left on device)');
    }
  }

  /** Closes what the app had open, as the system does when a process ends. */
  endProcess(): void {
    for (const handle of this.openHandles) handle.close();
    this.openHandles.clear();
    this.killAtStep = Infinity;
  }
}

// Kept on the global object so that it outlives `jest.resetModules`.
const holder = globalThis as { testPhone?: Phone };

export function phone(): Phone {
  return (holder.testPhone ??= new Phone());
}

export function discardPhone(): void {
  if (!holder.testPhone) return;
  holder.testPhone.endProcess();
  rmSync(holder.testPhone.home, { recursive: true, force: true });
  holder.testPhone = undefined;
}
