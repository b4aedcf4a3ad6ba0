import type { FileKind } from '@/constants/files';

/** A file that is being written a piece at a time, so that it is never whole in memory. */
export interface Draft {
  append(text: string): void;
  /** Offers the finished file to the user. */
  share(): Promise<void>;
}

export interface ExportFile {
  /** Starts an empty file, in place of the last one of its kind. */
  create(kind: FileKind): Draft;
  /** Removes the app's own copy of every kind. */
  remove(): Promise<void>;
}

export interface ChosenFile {
  sizeBytes: number;
  bytes(): Promise<Uint8Array>;
  /** Drops the copy that the chooser made. */
  release(): void;
}

export interface ImportFile {
  /** Opens the system's file chooser. Null where the user chose nothing. */
  choose(): Promise<ChosenFile | null>;
}
