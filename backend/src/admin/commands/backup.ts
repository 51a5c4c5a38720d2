import { backUp } from '../backup/back-up';
import { counted } from '../import/problems';
import { withStore } from '../settings';

export async function runBackup(path: string): Promise<void> {
  const { attachments, missing } = await withStore((store) => backUp(store, path));
  console.log(`Backed up all records and ${counted(attachments, 'attachment')} to ${path}.`);
  if (missing > 0)
    throw new Error(`The backup lacks ${counted(missing, 'attachment')} that MILLWRIGHT_DATA does not hold.`);
}
