import { limits } from '../../api/limits';

export const CODE_LENGTH = limits.VerificationRequest.code.maxLength;

const STANDALONE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Chinese input methods produce full-width characters and the ideographic full stop. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replace(/。/g, '.').trim().toLowerCase();
}

/** Catches typing mistakes; the server makes the full check. */
export function isEmailAddress(email: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);
}

/** Returns the code's digits from typed or pasted `text`, which may be a whole sentence. */
export function extractCode(text: string): string {
  const normalized = text.normalize('NFKC');
  return (
    STANDALONE_CODE.exec(normalized)?.[0] ??
    normalized.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}
