import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

/** Checks the output of `npm run export:native`. */

const MAX_BUNDLE_BYTE_COUNT = 5_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|bench|server)\//;
/** Only the compiled style sheet contains this text: the app builds its variable names at run time. */
const COMPILED_STYLE_MARKER = '--color-surfaceAlt';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecode = readFileSync(`dist/${bundle}`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));

  assert.ok(bundle.endsWith('.hbc'), `${bundle} must be Hermes bytecode`);
  assert.ok(
    bytecode.length < MAX_BUNDLE_BYTE_COUNT,
    `${bundle} must be under ${MAX_BUNDLE_BYTE_COUNT} bytes, received ${bytecode.length}`,
  );
  assert.ok(bytecode.includes(COMPILED_STYLE_MARKER), `${bundle} must contain the compiled styles`);
  assert.ok(
    sources.some((source) => /^\/?app\/app-root/.test(source)),
    `The source map of ${bundle} must list the app's files`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 1, `${bundle} must ship one icon font`);
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB, with compiled styles, one font and no development code`,
  );
}
