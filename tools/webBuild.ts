import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

const onPath = (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, 'chromium'));

export const launchOptions = {
  /** With neither, Playwright uses its own download. */
  executablePath: process.env.CHROMIUM ?? onPath.find(existsSync),
};

/** Builds the preview for production, pointed at a stand-in, and serves it. */
export async function serveWebBuild(name: string, variables: Record<string, string>) {
  const outDir = resolve('build/web', name);
  execFileSync(process.execPath, ['node_modules/vite/bin/vite.js', 'build', '--outDir', outDir], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      VISUAL_CROSSING_KEY: '',
      ...variables,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return { outDir, ...(await serveFolder(outDir)) };
}

/** As a plain static host would: a path that is not a file is a 404. */
export async function serveFolder(folder: string) {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    appType: 'mpa',
    build: { outDir: resolve(folder) },
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}
