export const disk = new Map<string, string>();

export default {
  multiGet: jest.fn(async (keys: string[]) => keys.map((key) => [key, disk.get(key) ?? null])),
  multiSet: jest.fn(async (entries: [string, string][]) =>
    entries.forEach(([key, value]) => disk.set(key, value)),
  ),
  multiRemove: jest.fn(async (keys: string[]) => keys.forEach((key) => disk.delete(key))),
  getAllKeys: jest.fn(async () => [...disk.keys()]),
};
