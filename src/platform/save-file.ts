import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';
import { type FileToSave, safeFileName } from './file-to-save';

/**
 * Hands a file to the player, with no permission: here through iOS's share sheet, which has Save to Files. Resolves to
 * whether they kept it, and rejects when it cannot be written. Close any sheet first.
 */
export async function saveFile({ name, content }: FileToSave): Promise<boolean> {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  try {
    await file.write(content);
    // "Save Image" would need a photo library usage key, and iOS ends an app that lacks it.
    const excludedActivityTypes = ['com.apple.UIKit.activity.SaveToCameraRoll'];
    const { action } = await Share.share({ url: file.uri }, { excludedActivityTypes });
    return action === Share.sharedAction;
  } finally {
    file.delete();
  }
}
