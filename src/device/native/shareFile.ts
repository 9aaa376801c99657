import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { NamedFile } from '../fileAdapters';

export async function shareFile({ name, content }: NamedFile, mediaType: string): Promise<void> {
  // The receiving app may read the file after shareAsync resolves, so it stays until the next share.
  const directory = new Directory(Paths.cache, 'shared-files');
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  const file = new File(directory, name.replace(/[\\/:*?"<>|%#[\]{}^`]/g, '-'));
  file.write(content);
  await shareAsync(file.uri, { dialogTitle: name, mimeType: mediaType });
}
