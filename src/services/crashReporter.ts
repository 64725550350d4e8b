export interface CrashReporter {
  /** Reports an error that an error boundary caught. Uncaught errors are reported automatically. */
  reportCrash(error: Error): void;
}
