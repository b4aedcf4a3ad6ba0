import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ImportFile } from '@/lib/device/filePorts';

export const importFile: ImportFile = {
  async choose() {
    // iOS hands over a copy as it is, and a second one would leave that behind.
    const copyToCacheDirectory = Platform.OS !== 'ios';
    // No filter by type: mail and chat apps often save JSON as a file of unknown type.
    const asset = (await getDocumentAsync({ copyToCacheDirectory })).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      sizeBytes: copy.size,
      bytes: () => copy.bytes(),
      release() {
        try {
          copy.delete();
        } catch {
          // The copy is in a folder that the system clears by itself.
        }
      },
    };
  },
};
