import { readFileSync } from 'node:fs';
import { defineConfig } from 'orval';

const contract = JSON.parse(readFileSync(new URL('openapi.json', import.meta.url), 'utf8'));
const paths = Object.fromEntries(
  Object.entries(contract.paths).filter(([path]) => !path.startsWith('/provider')),
);

const pagedLists = Object.values(paths)
  .map(({ get }) => get)
  .filter((operation) => operation?.parameters?.some(({ name }) => name === 'cursor'));

export default defineConfig({
  concierge: {
    // With a filter, schemas that only the provider's paths use are left out too.
    input: { target: { ...contract, paths }, filters: { mode: 'exclude', tags: ['provider'] } },
    output: {
      target: 'generated/api.ts',
      schemas: 'generated/model',
      mode: 'tags',
      client: 'react-query',
      httpClient: 'axios',
      clean: true,
      override: {
        header: () => ['Generated from openapi.json by tools/generate.mjs. Do not edit.'],
        mutator: { path: 'http/request.ts', name: 'request' },
        enumGenerationType: 'union',
        query: { version: 5 },
        operations: Object.fromEntries(
          pagedLists.map(({ operationId }) => [
            operationId,
            { query: { useQuery: true, useInfinite: true, useInfiniteQueryParam: 'cursor' } },
          ]),
        ),
      },
    },
  },
});
