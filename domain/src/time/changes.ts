import { z } from 'zod';

import { id, instant, newId } from '../values/fields';

export const newTimeEntry = z.object({ id: newId, startAt: instant, endAt: instant });

export const timeChanges = {
  'timeEntry.create': newTimeEntry.extend({ parentId: id }),
  'timeEntry.update': newTimeEntry.extend({ id }),
  'timeEntry.delete': z.object({ id }),
  /** Starts a timer. `id` is that of the time entry it will become. */
  'timer.create': z.object({ id: newId, parentId: id, startAt: instant }),
  /** Stops it. The start is repeated, since a colleague's completion may have stopped it first. */
  'timer.delete': newTimeEntry.extend({ parentId: id }),
};
