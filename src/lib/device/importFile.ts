import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ImportFile } from '@/lib/device/filePorts';

export const importFile: ImportFile = {
  async choose() {
    // No filter by type: mail and chat apps often save JSON as a file of unknown type.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { sizeBytes: copy.size, bytes: () => copy.bytes(), release: () => copy.delete() };
  },
};
