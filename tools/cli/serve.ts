import { readManifest } from '../server/site';
import { startServer } from '../server/start-server';
import { prepareSite } from './prepare-site';

interface ServeOptions {
  port: number;
  host: string;
  pack?: string;
}

export async function serve({ port, host, pack }: ServeOptions): Promise<void> {
  // Without a listener a signal would skip the 'exit' listeners, which delete a temporary pack.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

  const site = await prepareSite(pack);
  const { packId, version } = await readManifest(site.pack);
  const { url } = await startServer(site, { port, host }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Choose another with --port.`) : error;
  });
  console.log(`Serving ${packId} ${version} at ${url}/\nPress Ctrl+C to stop.`);
}
