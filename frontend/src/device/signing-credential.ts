import { storage } from './storage';

export interface PinCredential {
  method: 'pin';
  salt: number[];
  iterations: number;
  hash: number[];
  wrongTries: number;
}

/** How one account signs on this device. It never leaves the device. */
export type SigningCredential = { method: 'device' } | { method: 'passkey'; id: number[] } | PinCredential;

const listeners = new Set<() => void>();

const keyOf = (account: string): string => `device/signing/v1/${account}`;

export async function loadCredential(account: string): Promise<SigningCredential | undefined> {
  const stored = await storage.get(keyOf(account));
  return stored === undefined ? undefined : (JSON.parse(stored) as SigningCredential);
}

export async function saveCredential(account: string, credential: SigningCredential): Promise<void> {
  await storage.set(keyOf(account), JSON.stringify(credential));
  listeners.forEach((listener) => listener());
}

export async function forgetCredential(account: string): Promise<void> {
  await storage.remove([keyOf(account)]);
  listeners.forEach((listener) => listener());
}

export function onCredentialChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
