import { createScale, createSteps, hasRoom, type Medium, type MediumMaker } from './medium';
import { secondCopyOn } from './secondCopy';

const MANIFEST = 'manifest.json';
const MAX_INLINE_LENGTH = 1024;

/** Small values by key. Null says that the value has a file. */
type Manifest = Map<string, string | null>;

/** AsyncStorage on iOS: a manifest, a file for each long value, and a cache that outruns both. */
export const iosMedium: MediumMaker = (values = new Map()) => {
  const files = new Map([...values].filter(([, value]) => value.length > MAX_INLINE_LENGTH));
  const listing = [...values].map(([key, value]) => [key, files.has(key) ? null : value]);
  files.set(MANIFEST, JSON.stringify(listing));
  const steps = createSteps();

  function writeFile(name: string, text: string): boolean {
    // An atomic write makes a second file first, so the old one's room is no help.
    if (steps.fails() || !hasRoom(medium, Buffer.byteLength(text))) return false;
    files.set(name, text);
    return true;
  }

  function deleteFile(name: string): void {
    // The back end reports no error here, so only a kill is modelled.
    steps.fails();
    files.delete(name);
  }

  const medium: Medium = {
    values: files,
    copies: new Map(),
    steps,
    capacity: Infinity,
    used: createScale(files, Buffer.byteLength),
    boot() {
      const manifest: Manifest = new Map(JSON.parse(files.get(MANIFEST)!));
      const cache = new Map<string, string>();

      function saveManifest(): void {
        if (!writeFile(MANIFEST, JSON.stringify([...manifest])))
          throw new Error('Failed to write manifest file.');
      }

      function dropFile(key: string): void {
        if (manifest.get(key) !== null) return;
        deleteFile(key);
        cache.delete(key);
      }

      return {
        hasFragileIndex: true,
        secondCopy: secondCopyOn(medium),
        async getItem(key) {
          if (manifest.get(key) !== null) return manifest.get(key) ?? null;
          if (cache.has(key)) return cache.get(key)!;
          const failed = files.has(key) && steps.fails('read');
          // A file that cannot be read is taken for one that is not there.
          if (failed || !files.has(key)) manifest.delete(key);
          else cache.set(key, files.get(key)!);
          if (failed) throw new Error('Failed to read storage file.');
          return cache.get(key) ?? null;
        },
        async setItem(key, value) {
          if (value.length <= MAX_INLINE_LENGTH) {
            dropFile(key);
            manifest.set(key, value);
            return saveManifest();
          }
          cache.set(key, value);
          if (!writeFile(key, value)) throw new Error('Failed to write value.');
          if (manifest.get(key) === null) return;
          manifest.set(key, null);
          saveManifest();
        },
        async multiRemove(keys) {
          const listed = keys.filter((key) => manifest.has(key));
          for (const key of listed) {
            dropFile(key);
            manifest.delete(key);
          }
          if (listed.length > 0) saveManifest();
        },
        getAllKeys: async () => [...manifest.keys()],
      };
    },
  };
  return medium;
};
