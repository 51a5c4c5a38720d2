import type { Role } from './records';

const holders = {
  viewAssets: ['engineer', 'supervisor', 'requester'],
  /** Jobs, histories, meters, rates and costs. */
  maintain: ['engineer', 'supervisor'],
  /** Approving, overriding and planning. */
  supervise: ['supervisor'],
  /** Work requests and inspections. */
  report: ['engineer', 'supervisor', 'requester'],
  moveStock: ['engineer', 'supervisor', 'storeperson'],
  signIn: ['engineer', 'supervisor', 'requester', 'storeperson'],
} as const satisfies Record<string, readonly Role[]>;

export type Ability = keyof typeof holders;

export const can = (role: Role, ability: Ability): boolean =>
  (holders[ability] as readonly Role[]).includes(role);
