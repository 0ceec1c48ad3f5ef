import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';

export const PLATFORMS = ['android', 'ios'] as const;

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export const reactNative = (...args: string[]) =>
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, NODE_ENV: 'production' },
  });

/** Bundles and compiles as a release build would, with no SDK. */
export function buildReleaseBundle(platform: (typeof PLATFORMS)[number]) {
  const bundle = `build/${platform}.bundle`;
  const bytecode = `build/${platform}.hbc`;
  mkdirSync('build', { recursive: true });
  const flags = `--dev false --minify false --entry-file index.js --platform ${platform}`;
  reactNative(
    'bundle',
    ...flags.split(' '),
    '--bundle-output',
    bundle,
    '--assets-dest',
    `build/${platform}`,
  );
  // The flags are those of React Native's Gradle plugin.
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecode, bundle],
    { stdio: 'inherit' },
  );
  return { source: readFileSync(bundle, 'utf8'), bytecodeBytes: statSync(bytecode).size };
}
