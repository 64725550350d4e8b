export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
}

const DEVELOPMENT_API_URL = 'http://localhost:8000';

/** Throws if `apiUrl` is invalid, or is not an HTTPS URL in a release build. */
export function createAppConfig(
  apiUrl: string | undefined,
  { isRelease }: { isRelease: boolean },
): AppConfig {
  const url = apiUrl || DEVELOPMENT_API_URL;
  const pattern = isRelease
    ? /^https:\/\/[^\s/]\S*$/
    : /^https?:\/\/[^\s/]\S*$/;
  if (!pattern.test(url)) {
    throw new Error(`API_URL must match ${pattern}, but is "${apiUrl ?? ''}".`);
  }
  return { apiUrl: url.replace(/\/+$/, '') };
}
