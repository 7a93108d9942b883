import { readFileSync } from 'node:fs';

import { formatOpenApiDocument, OPENAPI_PATH } from './openApiDocument';
import { createServer } from '../src/createServer';
import { createStubSource } from '../test/stubSource';

describe('docs/openapi.json', () => {
  it('equals the output of "npm run generate:openapi"', () => {
    expect(readFileSync(OPENAPI_PATH, 'utf8')).toBe(formatOpenApiDocument());
  });

  it("lists exactly the server's routes", async () => {
    const routePaths = new Set();
    const server = createServer({ source: createStubSource() });
    server.addHook('onRoute', route => routePaths.add(route.url.replace(/:(\w+)/g, '{$1}')));
    await server.ready();

    expect(new Set(Object.keys(JSON.parse(formatOpenApiDocument()).paths))).toEqual(routePaths);
  });
});
