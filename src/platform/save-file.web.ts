import { type FileToSave, safeFileName } from './file-to-save';

/** A browser may ask where to save before it reads the file. */
const KEEP_MILLISECONDS = 60_000;

/** A download. Browsers do not tell whether the player kept it. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MILLISECONDS);
  return true;
}
