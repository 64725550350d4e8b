// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const SCHEMA_HASH =
  '0de2e275d284960b7304f7bb36e2845f8fa6b648bf3aa19854cb98413323f2fe';
