import { Command, InvalidArgumentError } from 'commander';
import { readManifest } from '../server/site';
import { startServer } from '../server/start-server';
import { packOption, prepareSite } from './prepare-site';

/** The browser keeps the player's records by address, so the port never changes by itself. */
const DEFAULT_PORT = 4180;

interface ServeOptions {
  port: number;
  host: string;
  pack?: string;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

async function serve({ port, host, pack }: ServeOptions): Promise<void> {
  // Without a listener a signal would skip the 'exit' listeners, which delete a temporary pack.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

  const site = await prepareSite(pack);
  const { packId, version } = await readManifest(site.pack);
  const { url } = await startServer(site, { port, host }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Choose another with --port.`) : error;
  });
  console.log(`Serving ${packId} ${version} at ${url}/\nPress Ctrl+C to stop.`);
}

export const serveCommand = new Command('serve')
  .description('serve the web app and a pack on this computer')
  .addOption(packOption)
  .option('--port <number>', 'the port, or 0 for any free one', parsePort, DEFAULT_PORT)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .action(serve);
