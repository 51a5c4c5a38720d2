import { create } from 'zustand';

const useBatches = create<{ underWay: number }>(() => ({ underWay: 0 }));

/** Runs the work between picking files and handing them to their form. */
export async function whilePreparingFiles(prepare: () => Promise<void>): Promise<void> {
  useBatches.setState(({ underWay }) => ({ underWay: underWay + 1 }));
  try {
    await prepare();
  } finally {
    useBatches.setState(({ underWay }) => ({ underWay: underWay - 1 }));
  }
}

/** A form that was signed now would be saved without the files that are still being compressed or copied. */
export const useIsPreparingFiles = (): boolean => useBatches(({ underWay }) => underWay > 0);
