import type { FileKind } from '@/constants/files';
import type { ChosenFile, Draft } from '@/lib/device/filePorts';

/** The file that a fake phone last shared, and the one that its user will choose. */
export function fakeFiles() {
  const exportFile = {
    text: null as string | null,
    kind: null as FileKind | null,
    create(kind: FileKind): Draft {
      const pieces: string[] = [];
      return {
        append: (text) => void pieces.push(text),
        share: async () => void Object.assign(exportFile, { kind, text: pieces.join('') }),
      };
    },
    remove: async () => void Object.assign(exportFile, { kind: null, text: null }),
  };
  const importFile = {
    /** Null cancels the chooser. */
    content: null as string | Uint8Array | null,
    async choose(): Promise<ChosenFile | null> {
      const { content } = importFile;
      if (content === null) return null;
      const bytes = typeof content === 'string' ? Buffer.from(content) : content;
      return { sizeBytes: bytes.length, bytes: async () => bytes, release() {} };
    },
  };
  return { exportFile, importFile };
}
