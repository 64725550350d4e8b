// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const SCHEMA_HASH =
  'daf7f503d5df8f30f9ffadc11b2a8985b4eebfb6d6a059719326b1c24ba27083';
