import type { QuestionStep, SummaryStep } from '../../src/api/statements';
import type { PickedDocument } from '../../src/services/documentPicker';
import type { RecordedRequest } from './FakeServer';

export function buildDocument(
  overrides: Partial<PickedDocument> = {},
): PickedDocument {
  return {
    name: 'march.csv',
    byteCount: 7,
    appendToForm: (form, fieldName) => form.append(fieldName, 'content'),
    ...overrides,
  };
}

export function buildSummary(
  overrides: Partial<SummaryStep> = {},
): SummaryStep {
  return {
    step: 'summary',
    statement: {
      index: 0,
      account_label: null,
      account_type: null,
      currency: null,
      row_count: 1,
    },
    statement_count: 1,
    account_type: 'checking',
    currency: 'USD',
    start_date: '2026-03-02',
    end_date: '2026-03-02',
    money_in: '0.00',
    money_out: '-4.50',
    new_count: 1,
    new_rows: [
      {
        line_number: 2,
        posted_date: '2026-03-02',
        amount: '-4.50',
        description: 'Harbor Coffee',
      },
    ],
    duplicate_count: 0,
    duplicate_rows: [],
    skipped_count: 0,
    skipped_lines: [],
    balance: '995.50',
    balance_date: '2026-03-02',
    balance_source: 'file',
    warnings: [],
    overlapping_account_name: null,
    connected_account_name: null,
    uses_answers: false,
    ...overrides,
  };
}

export function buildChoice(
  overrides: Partial<QuestionStep['choices'][number]> & { value: string },
): QuestionStep['choices'][number] {
  return {
    example_date: null,
    example_amount: null,
    column_label: null,
    column_samples: [],
    ...overrides,
  };
}

export function buildQuestion(
  overrides: Partial<QuestionStep> = {},
): QuestionStep {
  return {
    step: 'question',
    key: 'layout:date_order',
    kind: 'date_order',
    subject: '02/03/2026',
    line_number: null,
    description: null,
    choices: [
      buildChoice({ value: 'day_first', example_date: '2026-03-02' }),
      buildChoice({ value: 'month_first', example_date: '2026-02-03' }),
    ],
    ...overrides,
  };
}

/** Returns the single-line fields of a multipart request. */
export function getFormFields(
  request: RecordedRequest | undefined,
): Record<string, string> {
  const parts = String(request?.body).matchAll(/name="(\w+)"\r\n\r\n(.*)\r\n/g);
  return Object.fromEntries([...parts].map(([, name, value]) => [name, value]));
}
