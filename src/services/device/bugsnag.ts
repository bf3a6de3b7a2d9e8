import Bugsnag, { type Event } from '@bugsnag/expo';
import type { CrashReporter } from '../services';
// Bugsnag subscribes to NetInfo, which has to be configured by then.
import './network';

/** Where Bugsnag copies a thrown value that isn't an Error. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'error cause',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
];

/** Only the release entry imports this. Without a key, nothing is reported. */
export function startCrashReports(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { setUserId: () => {}, report: () => {} };

  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // The other kinds hold logged values, request addresses and earlier errors' messages.
    enabledBreadcrumbTypes: ['state'],
  });
  // Added after the start, so that it runs after Bugsnag's own callbacks.
  client.addOnError((event) => removeUserContent(event, client.getUser().id));

  return {
    setUserId: (userId) => client.setUser(userId ?? undefined),
    report: (error) => client.notify(error instanceof Error ? error : new Error()),
  };
}

/** A message can quote a note, an address or a sample, so only the type and the stack are sent. */
function removeUserContent(event: Event, userId: string | undefined): void {
  for (const error of event.errors) error.errorMessage = '';
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
  event.device.id = undefined;
  event.setUser(userId);
}
