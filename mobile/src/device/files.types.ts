/** Photos may be dropped when room is short; documents stay until they are withdrawn. */
export type FileKind = "photos" | "documents";

/** Where a file from the server is kept on this device. */
export interface Place {
  kind: FileKind;
  owner: string;
  key: string;
  name: string;
}

/** A file on this device. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (bytesDone: number, bytesInAll: number) => void;
}

export interface Download extends Transfer {
  /** Tells the file from a part of it, or from a Wi-Fi sign-in page that answered in its place. */
  isExpected: (file: Pick<Blob, "size" | "arrayBuffer">) => Promise<boolean>;
}

export interface FileStore {
  /** The address of a kept file, or null. */
  find(place: Place): Promise<string | null>;
  /** Keeps all of a file or none of it. Resolves to the HTTP status, or 0 for a wrong file. */
  download(place: Place, download: Download): Promise<number>;
  upload(file: LocalFile, transfer: Transfer): Promise<{ status: number; body: string }>;
  /** The media keys that an owner has files of, oldest first. */
  keys(kind: FileKind, owner: string): Promise<string[]>;
  remove(kind: FileKind, owner: string, keys: string[]): Promise<void>;
  removeAllBut(...owners: string[]): Promise<void>;
  /** Lets go of the copy that a picker made. */
  discard(uri: string): void;
}
