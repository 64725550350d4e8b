export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
}
