import { getDocumentAsync } from 'expo-document-picker';

import type { ImportFile } from '@/lib/device/filePorts';

export const importFile: ImportFile = {
  async choose() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      sizeBytes: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
