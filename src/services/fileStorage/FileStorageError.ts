type FileStorageErrorCode =
  /** The device has no space left. */
  | 'diskFull'
  /** Offline, timed out, interrupted, a 408 or 5xx, or a response that is not from our server. */
  | 'network'
  /** The server refused a download with the 4xx in `httpStatus`. */
  | 'httpStatus'
  | 'fileMissing'
  | 'cancelled'
  /** Any other failure of the file system. */
  | 'io';

/** The error that every `FileStorage` method rejects with. */
export class FileStorageError extends Error {
  readonly code: FileStorageErrorCode;
  readonly httpStatus: number | undefined;

  constructor(
    code: FileStorageErrorCode,
    message: string,
    options: { cause?: unknown; httpStatus?: number } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'FileStorageError';
    this.code = code;
    this.httpStatus = options.httpStatus;
  }
}
