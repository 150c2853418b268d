import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const CODE = /^[a-z][a-z_]{0,39}$/;
const ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const ERROR_TYPE = /^(\w{0,40}(Error|Exception)|Failure|Invariant Violation)$/;
const FUNCTION_NAME = /^[\w$.?<>]{1,80}$/;
const BUNDLE = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

const ifShaped = (value: unknown, shape: RegExp): string | undefined =>
  typeof value === 'string' && shape.test(value) ? value : undefined;

// A line of an error's message can pass for a frame, so only places in the bundle count.
const framesOf = (frames: StackFrame[] = []): StackFrame[] =>
  frames
    .filter(({ filename }) => ifShaped(filename, BUNDLE))
    .map(({ filename, lineno, colno, in_app, function: name }) => ({
      filename,
      lineno,
      colno,
      in_app,
      function: ifShaped(name, FUNCTION_NAME),
    }));

/** No message: it may quote a name, an address or a request. */
const exceptionOf = ({ type, mechanism, stacktrace }: Exception): Exception => ({
  type: ifShaped(type, ERROR_TYPE) ?? 'Error',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: framesOf(stacktrace?.frames) },
});

/** Builds anew the event that leaves the phone, so that a field which Sentry adds later stays behind. */
export const allowListed = (event: ErrorEvent): ErrorEvent => {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } =
    event;
  const { os, device } = event.contexts ?? {};
  const codes = {
    kind: ifShaped(event.tags?.kind, CODE),
    recordKind: ifShaped(event.tags?.recordKind, CODE),
    code: ifShaped(event.tags?.code, CODE),
  };
  const summary = Object.values(codes).filter(Boolean).join(' ');
  return {
    ...{ event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    ...(summary && { message: summary, fingerprint: ['{{ default }}', summary] }),
    type: undefined,
    tags: { ...codes, recordId: ifShaped(event.tags?.recordId, ID) },
    exception: event.exception && { values: event.exception.values?.map(exceptionOf) },
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
  };
};
