import { limits } from '@millwright/domain';
import { File, Paths } from 'expo-file-system';
import { fileStore } from '@/src/device/file-store';
import { sharePdf } from '@/src/device/pdf';
import { inlinePhoto } from '@/src/device/photo-encoder';
import { keepPicked } from '@/src/features/attachments/keep-picked';
import { imageFile } from '../hardware/image-manipulator';
import { shareAsync } from '../hardware/sharing';

const store = fileStore('erin@http://plant:3000/api');
const contentOf = async (storageKey: string) => new File((await store.uri(storageKey))!).text();

function photo(width: number, height: number, name = 'IMG_1.HEIC') {
  return { name, mime: 'image/heic', uri: imageFile({ width, height, format: 'heic', gps: '51.5,-0.1' }) };
}

function document(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, 'picked');
  file.write(content);
  return { name, mime: 'application/pdf', uri: file.uri };
}

const keepDocument = (picked: ReturnType<typeof document>) =>
  keepPicked(store, { kind: 'documents', files: [picked] });

describe('files', () => {
  test.each([
    [4032, 3024, 1600, 1200],
    [3024, 4032, 1200, 1600],
    [800, 600, 800, 600],
    [20000, 4, 1600, 1],
  ])('a %i × %i photo is kept as a %i × %i JPEG with no location', async (wide, high, width, height) => {
    const { kept } = await keepPicked(store, { kind: 'photos', files: [photo(wide, high)] });
    expect(kept).toMatchObject([{ name: 'IMG_1.jpg', mime: 'image/jpeg' }]);
    expect(JSON.parse(await contentOf(kept[0].storageKey))).toEqual({ width, height, format: 'jpeg' });
  });

  test('a photo chosen as a document loses its location too', async () => {
    const { kept } = await keepDocument(photo(4032, 3024));
    expect(await contentOf(kept[0].storageKey)).not.toContain('gps');
  });

  test('a broken photo and those past the limit are refused by name, and the rest are kept', async () => {
    const files = [document('broken.jpg', 'no image'), photo(10, 10, 'a.jpg'), photo(10, 10, 'b.jpg')];
    expect(await keepPicked(store, { kind: 'photos', files }, 1)).toMatchObject({
      kept: [{ name: 'a.jpg' }],
      refused: [
        { name: 'broken.jpg', reason: 'notAPhoto' },
        { name: 'b.jpg', reason: 'tooMany' },
      ],
    });
  });

  test('a document is measured even when its picker gives no size', async () => {
    const sized = (bytes: number) => keepDocument(document('manual.pdf', new Uint8Array(bytes)));
    expect((await sized(limits.attachmentBytes)).kept).toMatchObject([{ sizeBytes: limits.attachmentBytes }]);
    expect((await sized(limits.attachmentBytes + 1)).refused).toEqual([
      { name: 'manual.pdf', reason: 'tooLarge' },
    ]);
    expect((await sized(0)).refused).toEqual([{ name: 'manual.pdf', reason: 'empty' }]);
  });

  test('a kept file is outside the cache, belongs to one account, and opens under a safe name', async () => {
    const [file] = (await keepDocument(document('../../seal #2.pdf', 'text'))).kept;
    expect(await store.uri(file.storageKey)).toContain(`${Paths.document.uri}attachments/`);
    expect(await fileStore('eddie').uri(file.storageKey)).toBeUndefined();

    await store.open(file);
    expect(decodeURI(shareAsync.mock.calls[0][0])).toContain(`${file.storageKey}/_.._seal _2.pdf`);
    await store.remove(file.storageKey);
    expect(await store.formPart(file.storageKey)).toBeUndefined();
  });

  test('on a full disk downloads give way, and a disk that stays full is reported', async () => {
    await store.saveDownload(
      { storageKey: 'old', name: 'old.pdf', mime: 'application/pdf' },
      new Uint8Array([1]),
    );
    const full = new Error('write failed: ENOSPC (No space left on device)');
    const copy = jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(full);
    expect((await keepDocument(document('new.pdf', 'text'))).kept).toHaveLength(1);
    expect(await store.uri('old')).toBeUndefined();

    copy.mockRejectedValue(full);
    expect((await keepDocument(document('more.pdf', 'text'))).refused).toEqual([
      { name: 'more.pdf', reason: 'storageFull' },
    ]);
    copy.mockRestore();
  });

  test('a photo for a PDF is shrunk and carried in its address', async () => {
    const [kind, content] = (await inlinePhoto(photo(1200, 1600).uri, 800)).split(',');
    expect(kind).toBe('data:image/jpeg;base64');
    expect(JSON.parse(atob(content))).toEqual({ width: 600, height: 800 });
  });

  test('a PDF is shared under its title', async () => {
    await sharePdf({ html: '<h1>Job sheet</h1>', title: 'WO-1042/A' });
    const [uri, options] = shareAsync.mock.calls[0];
    expect(uri).toMatch(/\/WO-1042_A\.pdf$/);
    expect(options).toMatchObject({ mimeType: 'application/pdf' });
    expect(await new File(uri).text()).toBe('<h1>Job sheet</h1>');
  });
});
