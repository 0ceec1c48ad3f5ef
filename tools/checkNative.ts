import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { buildReleaseBundle, PLATFORMS, reactNative } from './releaseBundle';

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@sayem314/react-native-keep-awake',
  'react-native-gesture-handler',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];

const { dependencies } = JSON.parse(reactNative(['config']));

for (const platform of PLATFORMS) {
  for (const library of NATIVE_LIBRARIES) {
    assert(dependencies[library]?.platforms[platform], `${library} is not linked on ${platform}`);
  }

  const generated = `build/codegen/${platform}`;
  reactNative(['codegen', '--platform', platform, '--outputPath', generated]);
  const files = readdirSync(generated, { recursive: true }).join();
  assert.match(files, /RNCGeolocation/, `codegen made no geolocation spec for ${platform}`);

  const { source, bytecodeBytes } = buildReleaseBundle(platform);
  assert(source.includes('Mountaineer Falls Shelter'), 'the shelter table is not in the bundle');
  assert(!source.includes('Maximum concurrent jobs'), 'the stand-in is in the bundle');
  console.log(`${platform}: linked, generated and compiled (${bytecodeBytes} bytes of bytecode)`);
}
