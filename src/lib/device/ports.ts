/** What the stores need from the platform, so that tests can stand in for it. */

export interface Disk {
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

export interface ExportFile {
  /** Writes the parts as one file and offers it to the user. */
  share(parts: string[]): Promise<void>;
  remove(): Promise<void>;
}

/** Each listener hears the current value, then every change. */
export interface Signals {
  onOnline(listener: (online: boolean) => void): () => void;
  onForeground(listener: (foreground: boolean) => void): () => void;
}

export interface Device {
  disk: Disk;
  /** Null on a phone, where the app has its storage to itself. */
  otherTabs: OtherTabs | null;
  exportFile: ExportFile;
  signals: Signals;
}
