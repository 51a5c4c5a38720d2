import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './file-names';

export type SharePdf = (page: { html: string; title: string }) => Promise<void>;

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores a page's CSS margins. */
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const sharePdf: SharePdf = async ({ html, title }) => {
  const printed = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGINS });
  // The recipient sees the file's name, and the printer gives it a random one.
  const named = new File(Paths.cache, safeFileName(`${title}.pdf`));
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
};
