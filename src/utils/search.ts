/** Removes differences of case and character width. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Literal substring match that ignores case, character width and spaces around `query`. */
export function matchesQuery(text: string, query: string): boolean {
  return normalizeText(text).includes(normalizeText(query).trim());
}
