import { open } from 'node:fs/promises';

/** A new or renamed file survives a power cut only once its folder has reached the disk too. */
export async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder, and journals renames by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}
