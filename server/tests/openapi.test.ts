import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createOpenApiDocument, OPENAPI_FILE_URL } from '../scripts/openapi-document.js';

it('openapi.json matches the route schemas (npm run generate:openapi)', () => {
  expect(JSON.parse(readFileSync(OPENAPI_FILE_URL, 'utf8'))).toEqual(createOpenApiDocument());
});
