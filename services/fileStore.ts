export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Aborting rejects the transfer. */
  signal: AbortSignal;
  /** `totalBytes` is null if the size is unknown. */
  onProgress?: (transferredBytes: number, totalBytes: number | null) => void;
}

interface UploadRequest extends TransferRequest {
  /** Text parts of the multipart body. The file is the part named `file`. */
  fields: Record<string, string>;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/**
 * A flat, persistent directory. Files are addressed by name because an iOS app's container path
 * changes on update. A file is visible under its name only once it is complete.
 */
export interface FileDirectory {
  listFileNames(): Promise<string[]>;
  /** Returns a URI that is valid for this process, or null if the file does not exist. */
  findUri(fileName: string): Promise<string | null>;
  /** Copies the file at `sourceUri`, as returned by a picker or by `findUri`. */
  copyFile(sourceUri: string, fileName: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  removeFile(fileName: string): Promise<void>;
  removeAllFiles(): Promise<void>;
  /** Sends a GET and returns its HTTP status. The body is stored only if the status is 200. */
  downloadFile(fileName: string, request: TransferRequest): Promise<number>;
  /** Sends a multipart POST. Rejects on a network failure, not on an HTTP error status. */
  uploadFile(fileName: string, request: UploadRequest): Promise<UploadResponse>;
  /** As `uploadFile`, with the file as the whole body. For large files: it is not read into memory. */
  streamFile(fileName: string, request: TransferRequest): Promise<UploadResponse>;
}

export interface FileStore {
  /** Returns the directory `<userId>/<name>`, which is created by its first write. */
  getDirectory(userId: string, name: string): FileDirectory;
}
