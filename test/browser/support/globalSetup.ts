import path from 'node:path';
import { servePreview } from './server';

export default async function globalSetup({ configFile }) {
  const { url, close } = await servePreview(path.dirname(configFile));
  // Workers start after this, and read the address as they load the config.
  process.env.PREVIEW_URL = url;
  return close;
}
