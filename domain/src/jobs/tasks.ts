import type { Payload } from '../changes/change';
import type { Context, Handler } from '../changes/context';
import { refuse } from '../changes/refusal';
import { inPosition } from '../histories/detail';
import { isSigned } from '../histories/kinds';
import { findWork, isClosed, recordOn, type Work } from '../histories/work';
import { derivedId } from '../records/lookups';
import type { Task } from './records';
import { missingTasks } from './state';

type TaskEdit = Omit<Payload<'task.update'>, 'id'>;

const ownNote = ({ user }: Context, task: Task): string =>
  task.notes?.find(({ userId }) => userId === user.id)?.text ?? '';

const changesNote = (context: Context, task: Task, { note }: TaskEdit): boolean =>
  note !== undefined && note !== ownNote(context, task);

export function editTask(context: Context, task: Task, edit: TaskEdit): void {
  const { records, user, at } = context;
  const edited = { ...task };
  if (edit.done !== undefined && edit.done !== task.done) {
    edited.done = edit.done;
    edited.doneBy = edit.done ? user.id : undefined;
    edited.doneAt = edit.done ? at : undefined;
  }
  if (changesNote(context, task, edit)) {
    const others = task.notes?.filter(({ userId }) => userId !== user.id) ?? [];
    edited.notes = edit.note ? [...others, { userId: user.id, text: edit.note, at }] : others;
    edited.note = edited.notes.map(({ text }) => text).join('\n') || undefined;
  }
  records.put('task', edited);
}

export function writeTask(
  context: Context,
  work: Work,
  added: Omit<Payload<'task.create'>, 'parentId'>,
  copyOf?: string,
): void {
  const task: Task = {
    id: added.id,
    parentId: work.id,
    parentType: work.job ? 'workOrder' : 'directHistory',
    position: context.records.list('task', 'parent', work.id).length,
    text: added.text,
    // A signature said that every mandatory task was done, and must stay true.
    mandatory: (added.mandatory ?? false) && !isSigned(work.history),
    done: false,
    copyOf,
  };
  context.records.create('task', task);
  editTask(context, task, added);
}

export const addTask: Handler<'task.create'> = (context, added) =>
  recordOn(context, added.parentId, (work) => writeTask(context, work, added));

/** The tasks on the supplements to closed work. */
const lateTasks = ({ records }: Context, rootId: string): Task[] =>
  records.list('workHistory', 'group', rootId).flatMap(({ id }) => records.list('task', 'parent', id));

function updateClosedTask(context: Context, task: Task, rootId: string, edit: TaskEdit): void {
  const addsNothing = !(edit.done && !task.done) && !(edit.note && changesNote(context, task, edit));
  if (addsNothing && !lateTasks(context, rootId).some(({ copyOf }) => copyOf === task.id)) return;

  recordOn(context, task.parentId, (work) => {
    const siblings = context.records.list('task', 'parent', work.id);
    const copy = siblings.find(({ copyOf }) => copyOf === task.id);
    if (copy) editTask(context, copy, edit);
    else
      writeTask(
        context,
        work,
        { ...edit, id: derivedId(context.changeId, 'task'), text: task.text },
        task.id,
      );
  });
}

export const updateTask: Handler<'task.update'> = (context, { id, ...edit }) => {
  const { records } = context;
  // A task added after its job closed sits on a supplement, and is found by the same id.
  const task = records.need('task', id);
  const work = findWork(context, task.parentId);
  if (isClosed(work)) return updateClosedTask(context, task, work.rootId, edit);

  const changesTick = edit.done !== undefined && edit.done !== task.done;
  if (!changesTick && !changesNote(context, task, edit)) return;
  if (changesTick && task.done && task.mandatory && isSigned(work.history))
    refuse('task_signed', { task: task.text });
  recordOn(context, work.id, () => editTask(context, task, edit));
};

export function requireMandatoryTasks(context: Context, workId: string): void {
  let missing = missingTasks(context.records.list('task', 'parent', workId));
  if (missing.length > 0) {
    const doneLate = new Set(lateTasks(context, workId).map(({ done, copyOf }) => done && copyOf));
    missing = inPosition(missing.filter(({ id }) => !doneLate.has(id)));
  }
  if (missing.length > 0) refuse('tasks_missing', { tasks: missing.map(({ text }) => text).join('; ') });
}
