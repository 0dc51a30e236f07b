import { Directory } from 'expo-file-system';
import { type FileToSave, safeFileName } from './file-to-save';

/** The player picks a folder. Android numbers the file if its name is taken there. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  if (folder === null) return false;
  const file = folder.createFile(safeFileName(name), mimeType);
  try {
    await file.write(content);
  } catch (error) {
    // Half a backup must not be left to be taken for a whole one.
    file.delete();
    throw error;
  }
  return true;
}
