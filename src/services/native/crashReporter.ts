import Bugsnag, { type Event } from '@bugsnag/react-native';

import type { CrashReporter } from '../crashReporter';

/** Bugsnag copies a thrown value that is not an Error into these metadata sections. */
const THROWN_VALUE_SECTIONS = [
  'ErrorUtils globalHandler',
  'error cause',
  'notify()',
  'promise rejection tracking',
];

/** Keeps each error's class and stack. A message can hold an amount, a description or a URL. */
function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
    // The stack parser turns lines of the message into frames that have no line number.
    error.stacktrace = error.stacktrace.filter(
      frame => frame.lineNumber !== undefined,
    );
  }
  THROWN_VALUE_SECTIONS.forEach(section => event.clearMetadata(section));
  event.breadcrumbs = [];
  event.setUser();
}

/**
 * Starts Bugsnag's JavaScript layer. The native projects start the native layer,
 * which holds the other privacy settings, only when they have the same `apiKey`.
 */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return { reportCrash: () => {} };
  }
  const client = Bugsnag.start({
    onBreadcrumb: () => false,
    onError: redactEvent,
  });
  return {
    reportCrash: error =>
      client.notify(error, event => {
        event.severity = 'error';
        event.unhandled = true;
      }),
  };
}
