import { EXPORT_FILE_NAME } from '@/constants/files';
import type { ExportFile } from '@/lib/device/ports';

let url: string | null = null;

async function remove(): Promise<void> {
  if (url !== null) URL.revokeObjectURL(url);
  url = null;
}

export const exportFile: ExportFile = {
  async share(parts) {
    await remove();
    url = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: url, download: EXPORT_FILE_NAME }).click();
  },
  remove,
};
