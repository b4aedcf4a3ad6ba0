import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { EXPORT_FILES } from '@/constants/files';
import type { ExportFile } from '@/lib/device/filePorts';

export const exportFile: ExportFile = {
  create(kind) {
    const { name, ...type } = EXPORT_FILES[kind];
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    return {
      append: (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, type),
    };
  },
  async remove() {
    for (const { name } of Object.values(EXPORT_FILES)) {
      const file = new File(Paths.cache, name);
      if (file.exists) file.delete();
    }
  },
};
