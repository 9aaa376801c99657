import type { FileAdapters } from '../../src/device/fileAdapters';

function chooseFile(mediaTypes: string[]): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mediaTypes.join(','),
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Sharing downloads the file. */
export const browserFileAdapters: FileAdapters = {
  files: {
    async pickFile({ mediaTypes, maxByteCount }) {
      const file = await chooseFile(mediaTypes);
      if (!file) return { status: 'cancelled' };
      if (file.size > maxByteCount) return { status: 'tooLarge' };
      return {
        status: 'picked',
        file: { name: file.name, content: new Uint8Array(await file.arrayBuffer()) },
      };
    },
    async shareFile({ name, content }, mediaType) {
      const href = URL.createObjectURL(new Blob([new Uint8Array(content)], { type: mediaType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
  },
};
