// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const SCHEMA_HASH =
  'dd946acd6789c8f7edbd1eadd0b081cb5ae911a19e2e1a18b3c7fcb4dbed753d';
