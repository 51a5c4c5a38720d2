import { File, Paths } from 'expo-file-system';
import { storage } from '@/src/device/storage';
import { MAX_VALUE_BYTES } from '@/src/device/storage-types';
import asyncStorage, { disk } from '../hardware/async-storage';
import * as secureStore from '../hardware/secure-store';

describe('storage', () => {
  beforeEach(() => disk.clear());

  test('reads values in the order asked for, and lists keys by prefix', async () => {
    await storage.setMany([
      ['queue/2', 'b'],
      ['queue/1', 'a'],
      ['cache/1', ''],
    ]);
    expect(await storage.getMany(['queue/1', 'absent', 'cache/1'])).toEqual(['a', undefined, '']);
    expect(await storage.keys('queue/')).toEqual(['queue/1', 'queue/2']);
    await storage.remove(['queue/1']);
    expect(await storage.keys('queue/')).toEqual(['queue/2']);
  });

  test.each([
    ['Android', [new Error('database or disk is full (code 13 SQLITE_FULL)')]],
    ['iOS', [new Error('Failed to write value. Error Domain=NSCocoaErrorDomain Code=640')]],
  ])('a full store, as %s words it, is reported as full', async (_platform, failure) => {
    asyncStorage.multiSet.mockRejectedValueOnce(failure);
    await expect(storage.set('key', 'value')).rejects.toMatchObject({ name: 'StorageError', kind: 'full' });
  });

  test('a failed read is an error, never an empty value', async () => {
    asyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
    await expect(storage.get('key')).rejects.toMatchObject({
      kind: 'failed',
      message: expect.stringContaining('CursorWindow'),
    });
  });

  test('a value that Android could not read back is refused, counted in bytes, with its whole batch', async () => {
    await storage.set('fits', 'x'.repeat(MAX_VALUE_BYTES));
    const batch = storage.setMany([
      ['small', 'x'],
      ['large', 'é'.repeat(MAX_VALUE_BYTES / 2 + 1)],
    ]);
    await expect(batch).rejects.toMatchObject({ kind: 'tooLarge' });
    expect([...disk.keys()]).toEqual(['fits']);
  });
});

describe('launching', () => {
  /** The adapters as a new process would find them, on the same disk. */
  function launch() {
    const fileSystem = jest.requireActual('expo-file-system');
    let adapters;
    jest.doMock('expo-file-system', () => fileSystem);
    jest.doMock('expo-secure-store', () => secureStore);
    jest.doMock('@/src/device/storage', () => ({ storage }));
    jest.isolateModules(() => {
      adapters = {
        ...jest.requireActual('@/src/device/launch'),
        ...jest.requireActual('@/src/device/token-store'),
      };
    });
    return adapters;
  }

  beforeEach(() => {
    disk.clear();
    const mark = new File(Paths.document, 'installed');
    if (mark.exists) mark.delete();
  });

  test('tells a first launch, a usual one and an emptied store apart', async () => {
    expect(await launch().inspectLaunch()).toBe('first');
    expect(await launch().inspectLaunch()).toBe('usual');
    disk.clear();
    expect(await launch().inspectLaunch()).toBe('emptied');
    expect(await launch().inspectLaunch()).toBe('usual');
  });

  test('a token survives a restart, but not a reinstall', async () => {
    secureStore.keychain.set('session-token', 'from the last owner');
    const { tokenStore } = launch();
    expect(await tokenStore.get()).toBeUndefined();
    await tokenStore.set('mine');
    expect(await launch().tokenStore.get()).toBe('mine');
  });
});
