import { expect, test } from 'vitest';
import { Drafts } from '@/src/data/drafts';
import { MemoryStorage } from './support/memory-storage';

test('drafts keep their last edit, and say so when they cannot', async () => {
  const disk = new MemoryStorage();
  const drafts = new Drafts({}, disk.open(), (write) => write());
  for (const cause of ['W', 'Wo', 'Worn']) drafts.set('review', { cause });
  drafts.set('request', 'Leak');
  drafts.clear('request');
  await drafts.flush();
  expect(await Drafts.read(disk.open())).toEqual({ review: { cause: 'Worn' } });

  disk.capacity = disk.used;
  drafts.set('review', { cause: 'Worn seal' });
  await drafts.flush();
  expect(drafts.store.getState().unsaved).toBe(true);

  disk.capacity = Infinity;
  await drafts.flush();
  expect(drafts.store.getState().unsaved).toBe(false);
  expect(await Drafts.read(disk.open())).toEqual({ review: { cause: 'Worn seal' } });
});
