// `server/main.js`, with the intervals and timeouts of `runServer` as a JSON argument.
import { composeServices } from '../../server/compose.js';
import { runServer } from '../../server/runServer.js';

await runServer(await composeServices(process.env), JSON.parse(process.argv[2]));
