import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileAdapters, FilePickOptions, FilePickResult } from '../fileAdapters';
import { shareFile } from './shareFile';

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

export function createFileAdapters(): FileAdapters {
  return { files: { pickFile, shareFile } };
}
