// Builds both phone bundles from the production entry and checks their sources and sizes.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_000_000;

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  const devSources = projectSources.filter((source) => /^\/?(dev|test|e2e)\//.test(source));
  const sizeBytes = statSync(bundlePath).size;

  assert(projectSources.includes('/src/App.tsx'), `${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(devSources, [], `${platform} bundle contains development sources`);
  assert(
    sizeBytes < MAX_BUNDLE_BYTES,
    `${platform} sizeBytes=${sizeBytes} exceeds ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${sizeBytes} bytes, ${projectSources.length} project sources, none from dev/`,
  );
}
