import { File, Paths } from 'expo-file-system';

const file = (): File => new File(Paths.document, 'installed');

/** A trace of an earlier launch, kept outside the key-value store. */
export const installMark = {
  exists: (): boolean => file().exists,
  leave: (): void => file().create({ overwrite: true }),
};
