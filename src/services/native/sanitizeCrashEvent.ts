import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const CODE_FILE_PATTERN = /\.(bundle|jsbundle|[jt]sx?)$/;

/** Sentry also parses a line of a multi-line error message as a frame when it contains a URL. */
function isCodeFrame(frame: StackFrame): boolean {
  return frame.lineno !== undefined && CODE_FILE_PATTERN.test(frame.filename ?? '');
}

function sanitizeException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    // No pattern can recognize a restaurant's name or address, so the whole message is removed.
    value: '[message removed]',
    mechanism,
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isCodeFrame) },
  };
}

/** Rebuilds `event` from an allowlist, so a field that a later SDK version adds is not sent. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
