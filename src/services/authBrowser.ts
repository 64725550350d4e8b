export type AuthSessionResult =
  { type: 'redirect'; url: string } | { type: 'cancelled' };

export interface AuthBrowser {
  /**
   * Shows `url` in the system's in-app browser. Resolves when the page
   * redirects to the app's URL scheme or the user closes the browser.
   */
  openAuthSession(url: string): Promise<AuthSessionResult>;
}
