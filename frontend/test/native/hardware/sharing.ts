import { File, Paths } from 'expo-file-system';

export const shareAsync = jest.fn(async (_uri: string, _options: object) => undefined);

/** The "PDF" holds the HTML that it was printed from. */
export async function printToFileAsync({ html }: { html: string }) {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(html);
  return { uri: file.uri };
}
