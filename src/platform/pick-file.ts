import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** In bytes. Check it before calling `text`. */
  size: number;
  text(): Promise<string>;
  stream(): ReadableStream<Uint8Array>;
}

export interface FileKind {
  /** With its dot, as in `.zip`. */
  extension: string;
  mimeTypes: string[];
}

/** Opens the system's file picker, which needs no permission. Null when the player cancels. */
export async function pickFile({ mimeTypes }: FileKind): Promise<PickedFile | null> {
  const { result } = await File.pickFileAsync({ mimeTypes });
  return result;
}
