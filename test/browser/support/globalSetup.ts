import { startPreviewServer } from './previewServer';

export default async () => {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.baseUrl;
  return server.close;
};
