import type { AddressInfo } from 'node:net';
import path from 'node:path';

const CONFIG_FILE = path.join(__dirname, '../../../dev/vite.config.mts');

/** Builds the preview for production and serves it on a free loopback port. */
export const startPreviewServer = async () => {
  const { build, preview } = await import('vite');
  await build({ configFile: CONFIG_FILE, logLevel: 'error' });
  const server = await preview({
    configFile: CONFIG_FILE,
    preview: { port: 0 },
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { baseUrl: `http://127.0.0.1:${port}`, close: () => server.close() };
};
