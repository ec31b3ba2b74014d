// The text and URI records of the NFC Forum's data exchange format. The reader library's own
// decoder corrupts UTF-16.

import { bytesToHex } from '@noble/hashes/utils.js';
import type { TagRecord } from '@/device/nfc';
import { decodeUtf8 } from '@/utils/text';

const WELL_KNOWN = 1;
const ABSOLUTE_URI = 3;

// A URI record's first byte is an index into this list.
const URI_PREFIXES = [
  '',
  ...`http://www. https://www. http:// https:// tel: mailto: ftp://anonymous:anonymous@ ftp://ftp. ftps:// sftp://
  smb:// nfs:// ftp:// dav:// news: telnet:// imap: rtsp:// urn: pop: sip: sips: tftp: btspp:// btl2cap:// btgoep://
  tcpobex:// irdaobex:// file:// urn:epc:id: urn:epc:tag: urn:epc:pat: urn:epc:raw: urn:epc: urn:nfc:`.split(/\s+/),
];

/** The text of a text or URI record, as hex where its bytes are not text. Any other record gives ''. */
export function recordText({ tnf, type, payload }: TagRecord): string {
  const name = typeof type === 'string' ? type : textOrHex(Uint8Array.from(type), decodeUtf8);
  if (tnf === ABSOLUTE_URI) return name;
  if (tnf !== WELL_KNOWN) return '';
  const bytes = Uint8Array.from(payload);
  const lead = bytes[0] ?? 0;
  // A text record's first byte holds a UTF-16 flag and the length of the language code that follows.
  if (name === 'T') return textOrHex(bytes.subarray(1 + (lead & 0x3f)), lead & 0x80 ? decodeUtf16 : decodeUtf8);
  return name === 'U' ? textOrHex(bytes.subarray(1), decodeUtf8, URI_PREFIXES[lead]) : '';
}

function textOrHex(bytes: Uint8Array, decode: (bytes: Uint8Array) => string | null, prefix = ''): string {
  const text = decode(bytes);
  if (bytes.every((byte) => byte === 0)) return '';
  // Small numbers in binary happen to be valid UTF-8.
  return text === null || /^\p{Cc}+$/u.test(text.trim()) ? bytesToHex(bytes) : text && prefix + text;
}

// Hermes has no UTF-16 decoder. Without a byte-order mark the format means big-endian.
function decodeUtf16(bytes: Uint8Array): string | null {
  if (bytes.length % 2 === 1) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  let text = '';
  for (let at = 0; at < bytes.length; at += 2) text += String.fromCharCode(view.getUint16(at, isLittleEndian));
  return text.isWellFormed() ? text.replace(/^\ufeff/, '') : null;
}
