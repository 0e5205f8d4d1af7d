import { FileStorageError } from '@/src/services';

import type { SourceReader } from './fakeFileStorage';

/** The files outside the app's storage: what a picker returns and what a URL serves. */
export class FakeSourceFiles {
  private readonly contentByUrl = new Map<string, string | Uint8Array | FileStorageError>();

  /** Sets what `downloadFile` and `importFile` get from `url`. An unknown URL is a 404. */
  setContent(url: string, content: string | Uint8Array | FileStorageError): void {
    this.contentByUrl.set(url, content);
  }

  deleteContent(url: string): void {
    this.contentByUrl.delete(url);
  }

  readonly readSource: SourceReader = async ({ url, onProgress }) => {
    const content = this.contentByUrl.get(url);
    if (content === undefined) {
      throw new FileStorageError('httpStatus', `read ${url}: status 404`, { httpStatus: 404 });
    }
    if (content instanceof FileStorageError) {
      throw content;
    }
    onProgress?.(1);
    return typeof content === 'string'
      ? new TextEncoder().encode(content)
      : new Uint8Array(content);
  };
}
