import { collectKeys, type KeyBurst } from '@/src/device/keystrokes';
import { trackSightings } from '@/src/features/scanner/sightings';

function burstOf(pieces: string[], gapMs: number) {
  return new Promise<KeyBurst>((resolve) => {
    const collector = collectKeys(resolve);
    pieces.forEach((piece, index) => collector.add(piece, index * gapMs));
  });
}

describe('readers', () => {
  test('keys 10 ms apart, or a whole code at once, are a reader, and keys 120 ms apart are a person', async () => {
    expect(await burstOf([...'TAG-1\nTAG-2\n'], 10)).toEqual({ text: 'TAG-1\nTAG-2\n', fromReader: true });
    expect(await burstOf(['TAG-1'], 0)).toEqual({ text: 'TAG-1', fromReader: true });
    expect(await burstOf([...'TAG-1\n'], 120)).toEqual({ text: 'TAG-1\n', fromReader: false });
    expect(await burstOf(['T'], 0)).toEqual({ text: 'T', fromReader: false });
  });

  test('codes held in the camera’s view count once each, and again after they have left it', () => {
    const sightings = trackSightings();
    const frames = Array.from({ length: 100 }, (_, frame) =>
      sightings.isNew(frame % 2 ? 'A' : 'B', frame * 300),
    );
    expect(frames.filter(Boolean)).toHaveLength(2);
    expect(sightings.isNew('C', 30_000)).toBe(true);
    expect(sightings.isNew('A', 40_000)).toBe(true);
  });
});
