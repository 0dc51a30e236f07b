import { isOffline, request } from '@/platform/network';
import { assertNotCancelled, installError } from './install-error';

/** How long a server may send nothing. A slow download has no limit as long as bytes keep coming. */
const SILENCE_LIMIT_MS = 20_000;

export interface Reply {
  response: Response;
  /** The next piece of the body, or null at its end. */
  read(): Promise<Uint8Array | null>;
}

/**
 * Makes a GET, hands the reply to `consume`, and hangs up afterwards or when `signal` aborts. Network failures become
 * InstallErrors.
 */
export async function httpGet<Result>(
  url: string,
  headers: Record<string, string>,
  signal: AbortSignal,
  consume: (reply: Reply) => Promise<Result>,
): Promise<Result> {
  assertNotCancelled(signal);
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();

  async function awaitServer<Value>(answer: Promise<Value>, fault: 'unreachable' | 'cut'): Promise<Value> {
    const timer = setTimeout(hangUp, SILENCE_LIMIT_MS);
    try {
      return await answer;
    } catch {
      assertNotCancelled(signal);
      if (connection.signal.aborted) throw installError('silent', SILENCE_LIMIT_MS / 1000);
      throw installError((await isOffline()) ? 'offline' : fault);
    } finally {
      clearTimeout(timer);
    }
  }

  signal.addEventListener('abort', hangUp);
  try {
    // The request is made even when the system says offline: a server on this very device still answers.
    const response = await awaitServer(request(url, headers, connection.signal), 'unreachable');
    const body = response.body?.getReader();
    const read = async (): Promise<Uint8Array | null> =>
      (body && (await awaitServer(body.read(), 'cut')).value) ?? null;
    return await consume({ response, read });
  } finally {
    signal.removeEventListener('abort', hangUp);
    hangUp();
  }
}
