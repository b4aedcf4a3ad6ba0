// What the stores need from the platform, so that tests can stand in for it.
import type { ExportFile, ImportFile } from '@/lib/device/filePorts';

export interface Disk {
  /** As on iOS, where a failed read or a kill can leave a value out of the list of keys. */
  hasFragileIndex?: boolean;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Other copies of the app on the same storage, as browser tabs are. */
export interface OtherTabs {
  /** Runs a task while no other copy writes. */
  inTurn<Result>(task: () => Promise<Result>): Promise<Result>;
  onWrite(listener: (key: string | null) => void): () => void;
}

/** Each listener hears the current value, then every change. */
export interface Signals {
  onOnline(listener: (online: boolean) => void): () => void;
  onForeground(listener: (foreground: boolean) => void): () => void;
}

export interface Device {
  disk: Disk;
  /** Private files outside the disk, from which a lost value comes back. */
  secondCopy?: Disk;
  /** Null on a phone, where the app has its storage to itself. */
  otherTabs: OtherTabs | null;
  exportFile: ExportFile;
  importFile: ImportFile;
  signals: Signals;
}
