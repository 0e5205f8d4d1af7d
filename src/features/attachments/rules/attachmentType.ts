import { listZipEntryNames } from './zipEntries';

interface AttachmentType {
  mime: string;
  extension: string;
  isMatch: (bytes: Uint8Array) => boolean;
}

// Some scanners write a line feed or a byte order mark before the header.
const PDF_SIGNATURES = ['%PDF-', '\n%PDF-', '\xef\xbb\xbf%PDF-'];

function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return [...signature].every((character, index) => bytes[index] === character.charCodeAt(0));
}

function isPdf(bytes: Uint8Array): boolean {
  return PDF_SIGNATURES.some((signature) => hasSignature(bytes, signature));
}

function isDocx(bytes: Uint8Array): boolean {
  const names = hasSignature(bytes, 'PK') ? listZipEntryNames(bytes) : [];
  return names.includes('[Content_Types].xml') && names.some((name) => name.startsWith('word/'));
}

const ATTACHMENT_TYPES: AttachmentType[] = [
  { mime: 'application/pdf', extension: 'pdf', isMatch: isPdf },
  { mime: 'image/jpeg', extension: 'jpg', isMatch: (bytes) => hasSignature(bytes, '\xff\xd8\xff') },
  {
    mime: 'image/png',
    extension: 'png',
    isMatch: (bytes) => hasSignature(bytes, '\x89PNG\r\n\x1a\n'),
  },
  {
    mime: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    extension: 'docx',
    isMatch: isDocx,
  },
];

export const ATTACHMENT_MIME_TYPES = ATTACHMENT_TYPES.map((type) => type.mime);

/** Detects the type from `bytes`, as the server will. Returns undefined for a refused type. */
export function detectAttachmentType(bytes: Uint8Array): AttachmentType | undefined {
  return ATTACHMENT_TYPES.find((type) => type.isMatch(bytes));
}

export function getExtension(mime: string): string {
  return ATTACHMENT_TYPES.find((type) => type.mime === mime)?.extension ?? 'bin';
}

export function isImageType(mime: string): boolean {
  return mime.startsWith('image/');
}
