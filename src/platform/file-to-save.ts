export interface FileToSave {
  /** With its extension. It may hold the player's own text. */
  name: string;
  mimeType: string;
  /** Text is saved as UTF-8. */
  content: string | Uint8Array;
}

/** Without what a file system would take for a path, refuse or hide. */
export function safeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#\p{Cc}]+/gu, '-').replace(/^[.\s]+(?=.*\.)/, '');
}
