import type { TFunction } from 'i18next';
import { hasKey } from '../utils/hasKey';
import errors from './locales/en/errors.json';

/** Translates `error.code`. Any other error gets a generic message, never its own text. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  const code =
    error instanceof Object && 'code' in error ? String(error.code) : '';
  return hasKey(errors.codes, code)
    ? t(`errors.codes.${code}`)
    : t('errors.unknown');
}
