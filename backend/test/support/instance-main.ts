import { openStore } from '../../src/db/store';
import { startServer } from '../../src/server';

const [dataDir = '', databaseUrl] = process.argv.slice(2);
const server = await startServer({
  store: await openStore({ dataDir, databaseUrl }),
  host: '127.0.0.1',
  port: 0,
});
process.on('disconnect', () => process.exit());
process.send?.(`${server.url}/api`);
