import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build, preview } from 'vite';

/** Builds the optimised preview into a folder of its own and serves it on a free port. */
export async function servePreview(project = process.cwd()) {
  // Vite would keep a value set earlier, and build React's slow development version.
  process.env.NODE_ENV = 'production';
  await mkdir(path.join(project, 'build'), { recursive: true });
  const outDir = await mkdtemp(path.join(project, 'build', 'preview-'));
  const config = {
    configFile: path.join(project, 'dev', 'vite.config.mts'),
    logLevel: 'warn',
    build: { outDir },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls.local[0],
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
