// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const SCHEMA_HASH =
  '65d9108c0c305474b38c7aec16efdbd4388843b9d34f23c4c989624031731a6c';
