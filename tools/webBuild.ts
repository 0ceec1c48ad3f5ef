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
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { outDir, url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}
