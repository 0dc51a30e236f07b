import { formatBytes } from '@/rules/format-bytes';

const MESSAGES = {
  cancelled: () => 'Cancelled.',
  offline: () => "You're offline.",
  unreachable: () => "You're offline, or the server can't be reached.",
  silent: (seconds: number) => `The server sent nothing for ${seconds} seconds.`,
  cut: () => 'The connection was lost. The download will carry on from where it stopped.',
  notFound: () => 'The server has no game data at its address (HTTP 404).',
  serverError: (status: number) => `The server answered with an error (HTTP ${status}).`,
  webPage: () => 'A web page came in place of the game data. This network may want you to sign in first.',
  badManifest: (reason: string) => `The server's description of the game data is not valid: ${reason}.`,
  replaced: () => 'The game data changed on the server during the download. Retry to get the new version.',
  wrongSize: (expected: number) =>
    `The download has the wrong size: the server announced ${expected.toLocaleString('en')} bytes and has a different file.`,
  wrongChecksum: () => 'The download is damaged: its checksum does not match. It was deleted.',
  badZip: (reason: string) => `The pack is not a whole, readable zip file. ${reason}`,
  noDatabase: () => 'The zip file holds no game database, so it is not a pack.',
  unsafePath: (path: string) => `The pack was refused: "${path.slice(0, 80)}" points outside its folder.`,
  overDeclared: () => 'The pack was refused: it unpacks to more bytes than it declares.',
  badDatabase: (reason: string) => `The pack's database can't be used: ${reason}`,
  tooNew: () => 'This game data needs a newer version of the app. Update the app, then try again.',
  tooLarge: (limit: number) => `The pack is larger than the limit of ${formatBytes(limit)}.`,
  noSpace: (needed: number, free: number) =>
    `Not enough storage: the game data needs ${formatBytes(needed)} and ${formatBytes(free)} is free.`,
  diskFull: (needed: number) => `The device ran out of storage. Make room for ${formatBytes(needed)}, then try again.`,
  storage: (reason: string) => `The game data could not be saved on this device: ${reason}`,
} satisfies Record<string, (...details: never[]) => string>;

export type InstallFault = keyof typeof MESSAGES;

/** Its message names the cause in words for the player. */
export class InstallError extends Error {
  readonly fault: InstallFault;

  constructor(fault: InstallFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

export function installError<Fault extends InstallFault>(
  fault: Fault,
  ...details: Parameters<(typeof MESSAGES)[Fault]>
): InstallError {
  const describe = MESSAGES[fault] as (...details: unknown[]) => string;
  return new InstallError(fault, describe(...details));
}

export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw installError('cancelled');
}

export function hasFault(error: unknown, ...faults: InstallFault[]): boolean {
  return error instanceof InstallError && faults.includes(error.fault);
}

export function reasonOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
