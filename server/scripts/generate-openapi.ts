import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument, OPENAPI_FILE_URL } from './openapi-document.js';

await writeFile(OPENAPI_FILE_URL, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
