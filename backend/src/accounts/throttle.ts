import { createHash } from 'node:crypto';

import { minuteMs, msBetween, shift, toInstant } from '@millwright/domain';

import type { Db, Tables } from '../db/tables';
import { ApiError } from '../http/api-error';

const windowMs = 15 * minuteMs;
const allowed = {
  emailFromAddress: 10,
  emailFromAnywhere: 100,
  /** Past this many failures an address is not shut out, as a whole shift may share it, but gets fewer tries. */
  address: 100,
  emailFromSuspectAddress: 3,
};

/** Hashed, since people type passwords into the e-mail field. */
const subjectOf = (...parts: string[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

/** Counts sign-in attempts in the database, so that the limits hold across instances and restarts. */
export class LoginThrottle {
  private readonly pair: string;
  private readonly email: string;
  private readonly address: string;
  private readonly now = toInstant(Date.now());

  constructor(
    private readonly db: Db,
    email: string,
    address: string,
    passwordHash: string,
  ) {
    // A new password starts a new count, so that whoever forgot the old one need not wait as well.
    this.pair = subjectOf('pair', email, passwordHash, address);
    this.email = subjectOf('email', email, passwordHash);
    this.address = subjectOf('address', address);
  }

  /** Counts the attempt before the password is checked, so that parallel guesses cannot slip past. */
  async admit(): Promise<void> {
    const failures = await this.db
      .selectFrom('login_attempts')
      .select('attempts')
      .where('subject', '=', this.address)
      .where('resets_at', '>', this.now)
      .executeTakeFirst();
    const suspect = (failures?.attempts ?? 0) >= allowed.address;
    await this.spend(this.pair, suspect ? allowed.emailFromSuspectAddress : allowed.emailFromAddress);
    await this.spend(this.email, allowed.emailFromAnywhere);
  }

  async failed(): Promise<void> {
    await this.count(this.address);
  }

  async succeeded(): Promise<void> {
    await this.db.deleteFrom('login_attempts').where('subject', 'in', [this.pair, this.email]).execute();
  }

  private async spend(subject: string, most: number): Promise<void> {
    const { attempts, resets_at } = await this.count(subject);
    if (attempts <= most) return;
    const waitMs = msBetween(this.now, resets_at);
    const message = `Too many wrong passwords. Try again in ${Math.ceil(waitMs / minuteMs)} min.`;
    throw new ApiError(429, 'too_many_attempts', message, {
      'retry-after': String(Math.ceil(waitMs / 1000)),
    });
  }

  private count(subject: string): Promise<Tables['login_attempts']> {
    return this.db
      .insertInto('login_attempts')
      .values({ subject, attempts: 1, resets_at: shift(this.now, windowMs) })
      .onConflict((conflict) =>
        conflict.column('subject').doUpdateSet((eb) => {
          const whenLapsed = eb.case().when('login_attempts.resets_at', '<=', this.now);
          return {
            attempts: whenLapsed
              .then(1)
              .else(eb('login_attempts.attempts', '+', 1))
              .end(),
            resets_at: whenLapsed
              .then(eb.ref('excluded.resets_at'))
              .else(eb.ref('login_attempts.resets_at'))
              .end(),
          };
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  }
}
