import { defineConfig } from '@hey-api/openapi-ts';

const input = './server/api/openapi.yaml';

export default defineConfig([
  {
    input,
    output: 'src/api/generated/sdk',
    plugins: [
      '@hey-api/typescript',
      { name: '@hey-api/client-axios', throwOnError: true },
      // Each call takes its client as a parameter, so that no request uses another account's token.
      { name: '@hey-api/sdk', client: false },
    ],
  },
  {
    input,
    output: 'src/api/generated/schemas',
    plugins: [{ name: 'zod', dates: { offset: true }, requests: false, responses: false }],
  },
]);
