import * as z from 'zod/mini';
import { BUNDLE_SCHEMA_VERSION } from '@/schema/content-tables';
import { manifestSchema, type Manifest } from '@/schema/manifest';
import { installError } from './install-error';

/** The file that a download goes to. It may hold the first part already. */
export interface DownloadTarget {
  path: string;
  sizeBytes: number;
}

export interface BundleSource {
  fetchManifest(): Promise<Manifest>;
  /** `onProgress` gets the number of bytes that the target holds. */
  downloadBundle(url: string, onProgress: (bytes: number) => void, target: DownloadTarget): Promise<void>;
}

const newerManifestSchema = z.object({ schemaVersion: z.number().check(z.gt(BUNDLE_SCHEMA_VERSION)) });

export function parseManifest(json: unknown): Manifest {
  // Asked first, because a newer manifest may have another shape altogether.
  if (newerManifestSchema.safeParse(json).success) throw installError('tooNew');
  const { data, error } = manifestSchema.safeParse(json);
  if (data) return data;
  const field = error.issues[0]?.path[0];
  throw installError('badManifest', field ? `"${String(field)}" is missing or wrong` : 'it is not a manifest');
}
