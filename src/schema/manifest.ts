import * as z from 'zod/mini';

export const MANIFEST_FILE = 'manifest.json';

/** The database's path inside a bundle zip. */
export const CONTENT_DATABASE_FILE = 'content.db';

const byteCount = z.int().check(z.positive());

export const manifestSchema = z.object({
  packId: z.string().check(z.minLength(1)),
  version: z.string().check(z.minLength(1)),
  schemaVersion: z.int().check(z.positive()),
  sizeBytes: byteCount,
  unpackedBytes: byteCount,
  checksum: z.string().check(z.regex(/^sha256:[0-9a-f]{64}$/)),
  /** Absolute, or relative to the manifest. */
  url: z.string().check(z.minLength(1)),
});

export type Manifest = z.infer<typeof manifestSchema>;
