import type { PickedDocument } from '../services/documentPicker';
import { ApiError } from './ApiError';
import { unwrap, type ApiClient } from './client';
import { limits } from './limits';
import type { components } from './schema';

type Schemas = components['schemas'];

export type AccountType = Schemas['AccountType'];
export type ImportResult = Schemas['ImportResult'];
export type QuestionStep = Schemas['QuestionStep'];
export type StatementEncoding = Schemas['StatementEncoding'];
export type StatementOverview = Schemas['StatementOverview'];
export type SummaryStep = Schemas['SummaryStep'];
export type PreviewStep =
  | Schemas['AccountStep']
  | Schemas['StatementStep']
  | QuestionStep
  | SummaryStep;

export type UploadChoices = Omit<Schemas['StatementUpload'], 'file'>;
export type ImportFields = Omit<Schemas['StatementImport'], 'file'>;

function createUploadOptions(document: PickedDocument, fields: ImportFields) {
  if ((document.byteCount ?? 0) > limits.StatementUpload.file.maxLength) {
    throw new ApiError('statement_too_large', 413);
  }
  const form = new FormData();
  document.appendToForm(form, 'file');
  for (const [name, value] of Object.entries(fields)) {
    for (const item of [value ?? []].flat()) {
      form.append(name, String(item));
    }
  }
  // The generated type declares `file` as a string; `form` is what is sent.
  return {
    body: { ...fields, file: document.name },
    bodySerializer: () => form,
  };
}

export async function previewStatement(
  api: ApiClient,
  document: PickedDocument,
  choices: UploadChoices,
): Promise<PreviewStep> {
  return unwrap(
    api.POST('/statements/preview', createUploadOptions(document, choices)),
  );
}

/** Safe to repeat: the server skips the rows that it already has. */
export async function importStatement(
  api: ApiClient,
  document: PickedDocument,
  fields: ImportFields,
): Promise<ImportResult> {
  return unwrap(
    api.POST('/statements/import', createUploadOptions(document, fields)),
  );
}
