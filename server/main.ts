import { readConfig } from './config';
import { startServer } from './start';

async function main() {
  const config = readConfig(process.env);
  const stop = await startServer(config);
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  console.log(`Food Allergy Diary is running at ${config.publicUrl}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  const cause = error.code === 'EADDRINUSE' ? 'Its port is in use. Set PORT to another.' : error.message || error.code;
  console.error(`The server could not start.\n${cause}`);
  process.exit(1);
});
