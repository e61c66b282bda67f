// Checks the output of `npm run export`: each bundle's size, and that it holds no development code.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|test|tools)\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, "utf8"));
}

const { fileMetadata } = readJson("dist/metadata.json");

for (const platform of ["ios", "android"]) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  assert(
    sources.includes("/src/App.tsx"),
    `${bundlePath}.map does not list paths from the project root`
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    []
  );
  assert(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`
  );
}
