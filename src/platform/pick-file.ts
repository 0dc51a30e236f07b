import { File } from 'expo-file-system';
import { copyIntoPacks } from './files';

export interface PickedFile {
  name: string;
  /** In bytes. Check it before calling `text`. */
  size: number;
  text(): Promise<string>;
  /** Copies it among the installs' files, without holding it in memory. */
  copyTo(path: string): Promise<void>;
}

export interface FileKind {
  /** With its dot, as in `.zip`. */
  extension: string;
  mimeTypes: string[];
}

/** Opens the system's file picker, which needs no permission. Null when the player cancels. */
export async function pickFile({ mimeTypes }: FileKind): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes });
  return (
    file && { name: file.name, size: file.size, text: () => file.text(), copyTo: (path) => copyIntoPacks(file, path) }
  );
}
