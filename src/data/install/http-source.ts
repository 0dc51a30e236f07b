import { attempt } from 'es-toolkit/util';
import { files } from '@/platform/files';
import type { Manifest } from '@/schema/manifest';
import { parseManifest, type BundleSource, type DownloadTarget } from './bundle-source';
import { httpGet, type Reply } from './http-get';
import { installError } from './install-error';

const LONGEST_MANIFEST = 100_000;
const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

function assertOk({ ok, status }: Response): void {
  if (status === 404) throw installError('notFound');
  if (!ok) throw installError('serverError', status);
}

async function readManifest({ response, read }: Reply): Promise<Manifest> {
  assertOk(response);
  const decoder = new TextDecoder();
  let text = '';
  for (let bytes = await read(); bytes; bytes = await read()) {
    text += decoder.decode(bytes, { stream: true });
    if (text.length > LONGEST_MANIFEST) break;
  }
  if (text.trimStart().startsWith('<')) throw installError('webPage');
  if (text.length > LONGEST_MANIFEST) throw installError('badManifest', 'it is far too long');
  const [error, json] = attempt((): unknown => JSON.parse(text));
  if (error) throw installError('badManifest', 'it is not JSON');
  return parseManifest(json);
}

/** The size of the server's whole file, when its headers tell. */
function sizeOnServer({ status, headers }: Response): number | null {
  if (headers.has('Content-Encoding')) return null;
  const size =
    status === PARTIAL_CONTENT ? headers.get('Content-Range')?.match(/\/(\d+)$/)?.[1] : headers.get('Content-Length');
  return size ? Number(size) : null;
}

async function saveBundle(
  { response, read }: Reply,
  { path, sizeBytes }: DownloadTarget,
  onProgress: (bytes: number) => void,
): Promise<void> {
  if (response.status === RANGE_NOT_SATISFIABLE) throw installError('wrongSize', sizeBytes);
  assertOk(response);
  if ((sizeOnServer(response) ?? sizeBytes) !== sizeBytes) {
    const isWebPage = response.headers.get('Content-Type')?.startsWith('text/html');
    throw isWebPage ? installError('webPage') : installError('wrongSize', sizeBytes);
  }
  // A server that ignores Range sends the file from its start.
  if (response.status !== PARTIAL_CONTENT) await files.remove(path);

  let saved = await files.sizeOf(path);
  const file = await files.openAppender(path);
  try {
    for (let bytes = await read(); bytes; bytes = await read()) {
      saved += bytes.length;
      if (saved > sizeBytes) throw installError('wrongSize', sizeBytes);
      await file.write(bytes);
      onProgress(saved);
    }
  } finally {
    await file.close();
  }
  if (saved < sizeBytes) throw installError('cut');
}

/** Reads a manifest and its bundle from any static host, until `signal` aborts. */
export function httpSource(manifestUrl: string, signal: AbortSignal): BundleSource {
  return {
    async fetchManifest() {
      const manifest = await httpGet(manifestUrl, {}, signal, readManifest);
      const [, url] = attempt(() => new URL(manifest.url, manifestUrl).href);
      if (!url || !/^https?:/.test(url)) throw installError('badManifest', '"url" is not a web address');
      return { ...manifest, url };
    },

    async downloadBundle(url, onProgress, target) {
      const saved = await files.sizeOf(target.path);
      onProgress(saved);
      if (saved >= target.sizeBytes) return;
      const headers: Record<string, string> = saved > 0 ? { Range: `bytes=${saved}-` } : {};
      await httpGet(url, headers, signal, (reply) => saveBundle(reply, target, onProgress));
    },
  };
}
