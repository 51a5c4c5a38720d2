// Runs under Node, outside Jest: the real server, driven by messages from the tests.
import { randomUUID } from 'node:crypto';
import { startStandIn } from '../../../../backend/test/support/stand-in';
import { change, complete, logTime, signature, tickMandatory } from '../../../../domain/test/support/intents';

let server: Awaited<ReturnType<typeof startStandIn>> | undefined;

const commands = {
  async restart() {
    await server?.close();
    server = await startStandIn();
    return server.apiUrl;
  },
  all: async (siteId, entity) => (await server!.records(siteId)).all(entity),
  write: (siteId, writes) => server!.write(siteId, writes),
  tickTasks: (userId) => server!.push(userId, ...tickMandatory()),
  completeJob: (userId) => server!.push(userId, ...tickMandatory(), logTime(30), complete()),
  requestWork: (userId, description) =>
    server!.push(
      userId,
      change('workRequest.create', {
        id: randomUUID(),
        assetId: 'pump',
        description,
        priority: 2,
        photoKeys: [],
        signature: signature(),
      }),
    ),
};

process.on('message', async ({ id, command, parameters }) => {
  try {
    process.send!({ id, result: await commands[command](...parameters) });
  } catch (error) {
    process.send!({ id, error: String(error) });
  }
});
process.on('disconnect', () => process.exit());
