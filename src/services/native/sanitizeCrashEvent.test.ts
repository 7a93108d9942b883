import { sanitizeCrashEvent } from './sanitizeCrashEvent';

function sanitizeException(exception) {
  return sanitizeCrashEvent({ exception: { values: [exception] } }).exception.values[0];
}

it.each(['breadcrumbs', 'contexts', 'extra', 'message', 'request', 'tags', 'user', 'futureField'])(
  'drops the content of the %s field',
  fieldName => {
    const event = sanitizeCrashEvent({ [fieldName]: { name: 'Slice House' } });

    expect(JSON.stringify(event)).not.toContain('Slice House');
  },
);

it("keeps an exception's type and replaces its message", () => {
  expect(sanitizeException({ type: 'TypeError', value: 'Slice House has no hours' })).toEqual({
    type: 'TypeError',
    value: '[message removed]',
  });
});

it.each(['app:///index.android.bundle', 'app:///main.jsbundle', 'src/screens/WheelScreen.tsx'])(
  'keeps a stack frame in %s',
  filename => {
    const stacktrace = { frames: [{ filename, function: 'startSpin', lineno: 1, colno: 4821 }] };

    expect(sanitizeException({ stacktrace }).stacktrace).toEqual(stacktrace);
  },
);

it.each([
  { filename: 'https://maps.apple.com/?q=Slice%20House' },
  { filename: 'https://example.com/slice-house/2027-01-08T18', lineno: 30, colno: 0 },
])('drops the stack frame %j, which was parsed from a message', frame => {
  expect(sanitizeException({ stacktrace: { frames: [frame] } }).stacktrace.frames).toEqual([]);
});
