// Exports the production entry for iOS and Android, then checks each bundle's sources and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = 'packages/mobile';
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 5_500_000;
/** Source paths are relative to the workspace root. */
const FORBIDDEN_SOURCE = /^\/(dev|tests|bench)\//;
const ENTRY_SOURCE = `/${APP_DIRECTORY}/index.tsx`;

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const options = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps'];
if (!hasHermesCompiler) options.push('--no-bytecode');
execFileSync('npx', ['expo', 'export', ...options], { cwd: APP_DIRECTORY, stdio: 'inherit' });

const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));

for (const platform of PLATFORMS) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert.ok(sources.includes(ENTRY_SOURCE), `${platform}: sources does not include ${ENTRY_SOURCE}`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
    `${platform}: sources match ${FORBIDDEN_SOURCE}`,
  );
  if (hasHermesCompiler)
    assert.ok(size <= MAX_BYTECODE_BYTES, `${platform}: size=${size} exceeds ${MAX_BYTECODE_BYTES}`);
}
