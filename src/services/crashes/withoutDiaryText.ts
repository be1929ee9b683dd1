import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** A message that runs over several lines can be mistaken for frames, but its lines seldom name a script. */
const isCode = ({ filename = '', colno }: StackFrame) =>
  colno !== undefined && /\.(js|bundle|jsbundle)\b/.test(filename);

const placeOf = ({ type, value: message, mechanism, stacktrace }: Exception): Exception => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: {
    frames: stacktrace?.frames?.filter(isCode).map(({ filename, function: name, lineno, colno, in_app }) => ({
      filename,
      // On a phone Sentry gives every frame the bundle's file name, so such a line gets this far.
      function: name && message?.includes(name) ? undefined : name,
      lineno,
      colno,
      in_app,
    })),
  },
});

/**
 * A report built from named fields alone: the kind of error, and where in the code it arose.
 * Messages are left out, since any of them may quote a note or a name.
 */
export function withoutDiaryText(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, tags } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    tags: { source: tags?.source ?? 'unhandled', status: tags?.status, code: tags?.code },
    exception: { values: event.exception?.values?.map(placeOf) },
  };
}
