import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export const reactNative = (args: string[], variables = {}) =>
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, NODE_ENV: 'production', ...variables },
  });

/** Metro's release bundle, with the flags that a build for Hermes gives it. */
export function writeBundle(platform: Platform, file: string, variables = {}) {
  mkdirSync(dirname(file), { recursive: true });
  const flags = `--dev false --minify false --entry-file index.js --platform ${platform}`;
  const outputs = ['--bundle-output', file, '--assets-dest', `${file}.assets`];
  reactNative(['bundle', ...flags.split(' '), ...outputs], variables);
}

/** Bundles and compiles as a release build would, with no SDK. */
export function buildReleaseBundle(platform: Platform) {
  const bundle = `build/${platform}.bundle`;
  const bytecode = `build/${platform}.hbc`;
  writeBundle(platform, bundle);
  // The flags are those of React Native's Gradle plugin.
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecode, bundle],
    { stdio: 'inherit' },
  );
  return { source: readFileSync(bundle, 'utf8'), bytecodeBytes: statSync(bytecode).size };
}
