import { restore } from '../backup/restore';
import { counted } from '../import/problems';
import { withStore } from '../settings';

export async function runRestore(path: string): Promise<void> {
  const { attachments } = await withStore((store) => restore(store, path));
  console.log(`Restored all records and ${counted(attachments, 'attachment')} from ${path}.`);
  console.log(
    'Before you serve, repeat any imports and password changes made since. Everyone signs in again.',
  );
}
