export interface StoredFile {
  storageKey: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A file fresh from a picker or the camera, in a place that the system may purge. */
export interface PickedFile {
  name: string;
  mime: string;
  uri: string;
  /** Browsers hand over the content itself. */
  blob?: Blob;
  /** As the picker claims it, if it does. */
  sizeBytes?: number;
}

/** One account's files on this device. Failures to read or write are `StorageError`s. */
export interface FileStore {
  /** Copies the file to where it stays until removed, under a new storage key. */
  keep(picked: PickedFile): Promise<StoredFile>;
  /** Caches a file from the server. Unlike a kept file, it may be evicted. */
  saveDownload(file: Omit<StoredFile, 'sizeBytes'>, bytes: Uint8Array): Promise<void>;
  /** The file as a `FormData` part that carries its name and type. */
  formPart(storageKey: string): Promise<Blob | undefined>;
  uri(storageKey: string): Promise<string | undefined>;
  /** Hands the file to another app, or to the browser's downloads. */
  open(file: Omit<StoredFile, 'sizeBytes'>): Promise<void>;
  remove(storageKey: string): Promise<void>;
  dropDownloads(): Promise<void>;
}
