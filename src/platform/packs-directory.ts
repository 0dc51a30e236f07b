import { Directory, Paths } from 'expo-file-system';
import { PACKS_DIRECTORY, UNZIPPED_DIRECTORY } from './pack-layout';

/** Looked up on each use and never stored, because iOS moves the app's folder when the app is updated. */
export function packsDirectory(...path: string[]): Directory {
  return new Directory(Paths.document, PACKS_DIRECTORY, ...path);
}

export function unzippedDirectory(folder: string): Directory {
  return packsDirectory(folder, UNZIPPED_DIRECTORY);
}

/** SQLite and the zip library take plain paths, not percent-encoded URIs. */
export function plainPath({ uri }: { uri: string }): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
