import { unzippedDirectory } from './packs-directory';

const folderUris = new Map<string, string>();

function imageUri(folder: string, path: string): string {
  // A grid asks for hundreds of images, and each Directory costs a native call.
  const folderUri = folderUris.get(folder) ?? unzippedDirectory(folder).uri.replace(/\/$/, '');
  folderUris.set(folder, folderUri);
  return `${folderUri}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Null for a null path and, on the web, until the image has been read for the first time. */
export function usePackImageUri(folder: string, path: string | null): string | null {
  return path === null ? null : imageUri(folder, path);
}
