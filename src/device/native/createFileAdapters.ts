import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileAdapters, FilePickOptions, FilePickResult, NamedFile } from '../fileAdapters';

async function pickFile({ mediaTypes, maxByteCount }: FilePickOptions): Promise<FilePickResult> {
  // iOS always hands over a copy, and a second one would leave the first behind. On Android the URI would
  // otherwise be the user's own file, which must not be deleted.
  const copyToCacheDirectory = Platform.OS !== 'ios';
  const { assets } = await getDocumentAsync({ type: mediaTypes, copyToCacheDirectory });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', file: { name: asset.name, content: await cachedCopy.bytes() } };
  } finally {
    cachedCopy.delete();
  }
}

async function shareFile({ name, content }: NamedFile, mediaType: string): Promise<void> {
  // The receiving app may read the file after shareAsync resolves, so it stays until the next share.
  const directory = new Directory(Paths.cache, 'shared-files');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name.replace(/[\\/:*?"<>|%#]/g, '-'));
  file.write(content);
  await shareAsync(file.uri, { dialogTitle: name, mimeType: mediaType });
}

export function createFileAdapters(): FileAdapters {
  return { files: { pickFile, shareFile } };
}
