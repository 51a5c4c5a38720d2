import { SaxesParser } from 'saxes';
import { type Entry, openPromise } from 'yauzl';

import { importLimits, inMegabytes } from '../import/limits';

export interface XmlVisitor {
  open?(name: string, attributes: Record<string, string>): void;
  /** `text` is what the element held, if it has no children. */
  close?(name: string, text: string): void;
}

/** The zipped XML files that make up a workbook. */
export interface XlsxPackage {
  has(part: string): boolean;
  /** Visits a part's elements, passing on whatever the visitor puts in `ready` as it goes. */
  scan<T>(part: string, maxBytes: number, visitor: XmlVisitor, ready: T[]): AsyncGenerator<T>;
  read(part: string, maxBytes: number, visitor: XmlVisitor): Promise<void>;
  close(): void;
}

const smallPartBytes = 1024 * 1024;

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

function parserFor(visitor: XmlVisitor): SaxesParser {
  const parser = new SaxesParser({ position: false });
  let text = '';
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    visitor.open?.(withoutPrefix(name), attributes as Record<string, string>);
  });
  parser.on('text', (piece) => (text += piece));
  parser.on('cdata', (piece) => (text += piece));
  parser.on('closetag', ({ name }) => visitor.close?.(withoutPrefix(name), text));
  return parser;
}

/** The sizes can be trusted: the unzipper fails as soon as a part outgrows what it declared. */
function requireModestSize({ uncompressedSize, compressedSize }: Entry, maxBytes: number): void {
  const allowed = Math.min(maxBytes, Math.max(smallPartBytes, compressedSize * importLimits.packingRatio));
  if (uncompressedSize > allowed)
    throw new Error(
      `part of it unpacks to ${inMegabytes(uncompressedSize)}, over the limit of ${inMegabytes(allowed)} for this file`,
    );
}

const unreadable = (cause: unknown): Error =>
  new Error(
    `The workbook cannot be read: ${(cause as Error).message.replace(/\.$/, '')}. Save it again, or as CSV.`,
  );

export async function openXlsxPackage(path: string): Promise<XlsxPackage> {
  const zip = await openPromise(path, { autoClose: false }).catch((error) =>
    Promise.reject(unreadable(error)),
  );
  const entries = new Map<string, Entry>();
  try {
    if (zip.entryCount > importLimits.workbookParts)
      throw new Error(`it has more than ${importLimits.workbookParts} parts`);
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry);
  } catch (error) {
    zip.close();
    throw unreadable(error);
  }

  async function* scan<T>(
    part: string,
    maxBytes: number,
    visitor: XmlVisitor,
    ready: T[],
  ): AsyncGenerator<T> {
    try {
      const entry = entries.get(part.toLowerCase());
      if (!entry) throw new Error(`it has no ${part}, as every .xlsx file does`);
      requireModestSize(entry, maxBytes);
      const parser = parserFor(visitor);
      for await (const xml of (await zip.openReadStreamPromise(entry)).setEncoding('utf8')) {
        parser.write(xml);
        yield* ready.splice(0);
      }
      parser.close();
    } catch (error) {
      throw unreadable(error);
    }
  }

  return {
    has: (part) => entries.has(part.toLowerCase()),
    scan,
    async read(part, maxBytes, visitor) {
      await scan(part, maxBytes, visitor, []).next();
    },
    close: () => zip.close(),
  };
}
