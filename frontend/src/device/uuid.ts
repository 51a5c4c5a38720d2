import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Version 7 starts with the time, so a batch of new ids lands on a few pages of the server's indexes. */
export function uuid(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
