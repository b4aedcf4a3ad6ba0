import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { EXPORT_FILE_NAME } from '@/constants/files';
import type { ExportFile } from '@/lib/device/ports';

const locate = (): File => new File(Paths.cache, EXPORT_FILE_NAME);

export const exportFile: ExportFile = {
  async share(parts) {
    const file = locate();
    file.create({ overwrite: true });
    file.write(parts.join(''));
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async remove() {
    const file = locate();
    if (file.exists) file.delete();
  },
};
