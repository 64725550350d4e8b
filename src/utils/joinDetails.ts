/** Joins the parts of a one-line summary, skipping those that are absent. */
export function joinDetails(
  details: readonly (string | false | null | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}
