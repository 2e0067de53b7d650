import Bugsnag from '@bugsnag/expo';

const NOTIFY_URL = 'https://notify.bugsnag.com';
const DELIVERY_TIMEOUT_MS = 2000;
const NOTIFIER = { name: 'Secantly', version: '1', url: 'https://github.com/bugsnag/bugsnag-expo' };
const EMAIL_OR_TOKEN_PATTERN = /[^\s@"]+@[^\s@"]+|[\w-]{36,}/g;

/** Keeps the stack, the app version and the phone's model. Drops the user, device id and metadata. */
function serializeEvent(event) {
  const { exceptions, app, device, severity, severityReason, unhandled } = event.toJSON();
  const redact = (text) => text?.replace(EMAIL_OR_TOKEN_PATTERN, '[redacted]');
  return {
    exceptions: exceptions.map(({ errorClass, errorMessage, stacktrace, type }) => ({
      errorClass,
      message: redact(errorMessage),
      stacktrace,
      type,
    })),
    app,
    device: { model: device.model, osName: device.osName, osVersion: device.osVersion },
    severity,
    severityReason,
    unhandled,
  };
}

/** The SDK's own delivery stores failed reports on disk. This sends once and drops a failure. */
async function deliverEvent(event, apiKey) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
  await fetch(NOTIFY_URL, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Bugsnag-Api-Key': apiKey,
      'Bugsnag-Payload-Version': '4',
    },
    body: JSON.stringify({ apiKey, notifier: NOTIFIER, events: [serializeEvent(event)] }),
    signal: controller.signal,
  }).catch(() => {});
  clearTimeout(timer);
}

/** Returns null if the SDK throws, as it does when secure storage cannot read its device id. */
function createClient(apiKey) {
  try {
    return Bugsnag.createClient({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
      async onError(event) {
        await deliverEvent(event, apiKey);
        return false;
      },
    });
  } catch {
    return null;
  }
}

/** Reports unhandled errors, and those passed to `reportError`, when `apiKey` is set. */
export function createBugsnagCrashReporter(apiKey) {
  const client = apiKey ? createClient(apiKey) : null;
  return {
    reportError: (error) =>
      client?.notify(error, (event) => {
        event.unhandled = true;
      }),
  };
}
