import type { Ndef, NdefRecord, TagEvent } from 'react-native-nfc-manager';

const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;
const ISO_15693 = 'android.nfc.tech.NfcV';

/** The library reads every text record as UTF-8. UTF-16 is big-endian unless a byte order mark says otherwise. */
function decodeUtf16(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer);
  const littleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const units = Array.from({ length: bytes.length >> 1 }, (_, index) =>
    view.getUint16(index * 2, littleEndian),
  );
  return String.fromCharCode(...units).replace(/^\uFEFF/, '');
}

function recordValues(record: NdefRecord, ndef: typeof Ndef): string[] {
  const payload = Uint8Array.from(record.payload);
  if (ndef.isType(record, ndef.TNF_WELL_KNOWN, ndef.RTD_URI)) return [ndef.uri.decodePayload(payload)];
  if (!ndef.isType(record, ndef.TNF_WELL_KNOWN, ndef.RTD_TEXT)) return [];

  const [status = 0] = payload;
  return status & UTF16_FLAG
    ? [decodeUtf16(payload.slice(1 + (status & LANGUAGE_LENGTH_MASK)))]
    : [ndef.text.decodePayload(payload)];
}

/** Android reports an ISO 15693 id backwards; iOS and the tag's label start it with E0. */
function idValues({ id, techTypes }: TagEvent): string[] {
  if (!id) return [];
  if (!techTypes?.includes(ISO_15693)) return [id];
  return [(id.match(/../g) ?? []).reverse().join('')];
}

/** Everything on a tag that could name something: its texts and links, then its id. */
export function tagValues(tag: TagEvent, ndef: typeof Ndef): string[] {
  const written = (tag.ndefMessage ?? []).flatMap((record) => recordValues(record, ndef));
  // A malformed record decodes to null.
  return [...written.filter(Boolean), ...idValues(tag)];
}
