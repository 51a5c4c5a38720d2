import { loadCredential, saveCredential } from './signing-credential';

const MAX_WRONG_TRIES = 5;
/** OWASP's work factor for PBKDF2 with SHA-256, the one slow hash that browsers have built in. */
const ITERATIONS = 600_000;
const SALT_BYTES = 16;
const HASH_BITS = 256;

export type PinCheck = { correct: true } | { correct: false; triesLeft: number };

async function hashPin(pin: string, salt: number[], iterations: number): Promise<number[]> {
  const key = await crypto.subtle.importKey('raw', new TextEncoder().encode(pin), 'PBKDF2', false, [
    'deriveBits',
  ]);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: Uint8Array.from(salt), iterations };
  return [...new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, HASH_BITS))];
}

/** For browsers without an authenticator; a phone's own prompt already falls back to its PIN. */
export async function savePin(account: string, pin: string): Promise<void> {
  const salt = [...crypto.getRandomValues(new Uint8Array(SALT_BYTES))];
  const hash = await hashPin(pin, salt, ITERATIONS);
  await saveCredential(account, { method: 'pin', salt, iterations: ITERATIONS, hash, wrongTries: 0 });
}

export async function checkPin(account: string, pin: string): Promise<PinCheck> {
  const stored = await loadCredential(account);
  if (stored?.method !== 'pin' || stored.wrongTries >= MAX_WRONG_TRIES)
    return { correct: false, triesLeft: 0 };

  // The try is counted before it is judged, so that reloading the page cannot take it back.
  const wrongTries = stored.wrongTries + 1;
  await saveCredential(account, { ...stored, wrongTries });
  const hash = await hashPin(pin, stored.salt, stored.iterations);
  if (hash.join() !== stored.hash.join()) return { correct: false, triesLeft: MAX_WRONG_TRIES - wrongTries };

  await saveCredential(account, { ...stored, wrongTries: 0 });
  return { correct: true };
}
