import { Directory, File, Paths } from 'expo-file-system';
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
    const files = Object.values(EXPORT_FILES).map(({ name }) => new File(Paths.cache, name));
    // Android's copy of a chosen file stays here if the app is killed while it is being checked.
    const chosen = new Directory(Paths.cache, 'DocumentPicker');
    for (const left of [...files, chosen]) if (left.exists) left.delete();
  },
};
