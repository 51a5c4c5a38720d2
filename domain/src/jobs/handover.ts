import type { Handler } from '../changes/context';
import { recordOn } from '../histories/work';

export const addHandoverNote: Handler<'handoverNote.create'> = (context, { id, parentId, text }) =>
  recordOn(context, parentId, (work) =>
    context.records.create('handoverNote', {
      id,
      parentId: work.id,
      userId: context.user.id,
      text,
      at: context.at,
    }),
  );
