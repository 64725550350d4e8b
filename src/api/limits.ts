// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  AnalysisReport: {
    earliest_month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
    current_month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
  },
  BulkTransactionEdit: {
    note: { maxLength: 500, pattern: '^[^\\x00]*$' },
    transaction_ids: { maxItems: 1000, minItems: 1 },
  },
  BurnMonth: { month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' } },
  CategoryCreation: {
    name: { maxLength: 40, minLength: 1, pattern: '^[^\\x00]*$' },
  },
  CategoryUpdate: {
    name: { maxLength: 40, minLength: 1, pattern: '^[^\\x00]*$' },
  },
  CodeRequest: { email: { maxLength: 254 } },
  ConnectionCreate: {
    state: { maxLength: 256, minLength: 1, pattern: '^[^\\x00]*$' },
    code: { maxLength: 4096, minLength: 1, pattern: '^[^\\x00]*$' },
  },
  HomeReport: { month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' } },
  LinkSessionCreate: {
    institution_id: { maxLength: 200, pattern: '^[^\\x00]*$' },
  },
  MonthSummary: { month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' } },
  PlannedItemCreation: {
    label: { maxLength: 80, minLength: 1, pattern: '^[^\\x00]*$' },
    month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
  },
  PlannedItemInput: {
    label: { maxLength: 80, minLength: 1, pattern: '^[^\\x00]*$' },
    month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
  },
  PlannedItemResponse: {
    month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
  },
  PrimeCostPoint: {
    month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
  },
  ProfileCreation: {
    business_name: { maxLength: 80, minLength: 1, pattern: '^[^\\x00]*$' },
    base_currency: { pattern: '^[A-Z]{3}$' },
  },
  ProfileUpdate: {
    business_name: { maxLength: 80, minLength: 1, pattern: '^[^\\x00]*$' },
    base_currency: { pattern: '^[A-Z]{3}$' },
  },
  StatementImport: {
    file: { maxLength: 10485760 },
    answers: { maxItems: 100 },
    statement_index: { minimum: 0 },
    account_name: { maxLength: 80, minLength: 1, pattern: '^[^\\x00]*$' },
    currency: { pattern: '^[A-Z]{3}$' },
  },
  StatementUpload: {
    file: { maxLength: 10485760 },
    answers: { maxItems: 100 },
    statement_index: { minimum: 0 },
  },
  TransactionEdit: { note: { maxLength: 500, pattern: '^[^\\x00]*$' } },
  VerificationRequest: {
    email: { maxLength: 254 },
    code: { maxLength: 6, minLength: 6, pattern: '^[0-9]{6}$' },
  },
  WhatIf: {
    shortfall_month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
  },
  export_transactions: {
    month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
    search: { maxLength: 100, pattern: '^[^\\x00]*$' },
  },
  list_transactions: {
    month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
    search: { maxLength: 100, pattern: '^[^\\x00]*$' },
    cursor: { maxLength: 64 },
    limit: { maximum: 200, minimum: 1 },
  },
  get_analysis: {
    first_month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
    second_month: { pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' },
  },
  dismiss_recurring_item: {
    item_key: { pattern: '^[0-9a-f]{16}-[0-9]{1,20}$' },
  },
  restore_recurring_item: {
    item_key: { pattern: '^[0-9a-f]{16}-[0-9]{1,20}$' },
  },
} as const;
