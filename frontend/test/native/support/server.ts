import { fork, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import type { Entity, RecordOf, Write } from '@millwright/domain';
import { riverside } from '../../../../domain/test/support/plant';

let child: ChildProcess | undefined;
let lastId = 0;
const waiting = new Map<number, { resolve(result: any): void; reject(error: Error): void }>();

function start() {
  return fork(join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] })
    .on('message', ({ id, result, error }: any) => {
      if (error) waiting.get(id)!.reject(new Error(error));
      else waiting.get(id)!.resolve(result);
      waiting.delete(id);
    })
    .on('exit', (code) =>
      waiting.forEach(({ reject }) => reject(new Error(`The server exited with ${code}`))),
    );
}

function call<Result>(command: string, ...parameters: unknown[]) {
  return new Promise<Result>((resolve, reject) => {
    waiting.set(++lastId, { resolve, reject });
    (child ??= start()).send({ id: lastId, command, parameters });
  });
}

/** The real server, in a process of its own. */
export const server = {
  /** A fresh database at a new address, which is a new account to the app. */
  restart: () => call<string>('restart'),
  all: <E extends Entity>(entity: E) => call<RecordOf<E>[]>('all', riverside.id, entity),
  write: (writes: Write[]) => call('write', riverside.id, writes),
  /** Work on WO-1042 from another device. */
  tickTasks: (userId: string) => call('tickTasks', userId),
  completeJob: (userId: string) => call('completeJob', userId),
  requestWork: (userId: string, description: string) => call('requestWork', userId, description),
  stop: () => child?.disconnect(),
};
