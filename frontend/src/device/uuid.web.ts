import { v7 } from 'uuid';

/** Unlike `crypto.randomUUID`, this also works on a page served over plain HTTP. */
export function uuid(): string {
  return v7();
}
