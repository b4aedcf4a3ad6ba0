import { EXPORT_FILES } from '@/constants/files';
import type { ExportFile } from '@/lib/device/filePorts';

let url: string | null = null;

async function remove(): Promise<void> {
  if (url !== null) URL.revokeObjectURL(url);
  url = null;
}

export const exportFile: ExportFile = {
  create(kind) {
    const { name, mimeType } = EXPORT_FILES[kind];
    // A Blob of Blobs refers to their bytes, where one of strings would copy them all at once.
    const pieces: Blob[] = [];
    return {
      append: (text) => void pieces.push(new Blob([text])),
      async share() {
        await remove();
        url = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
        Object.assign(document.createElement('a'), { href: url, download: name }).click();
      },
    };
  },
  remove,
};
