import { writeFileSync } from 'node:fs';

import { formatOpenApiDocument, OPENAPI_PATH } from './openApiDocument';

writeFileSync(OPENAPI_PATH, formatOpenApiDocument());
console.log(`Wrote ${OPENAPI_PATH}`);
