import './support/mockNativeModules';
import * as Sentry from '@sentry/react-native';
import { NativeModules, Platform } from 'react-native';
import { createErrorReporter } from '../../src/platform/errorReporter';
import { BleTransportError } from '../../src/shared/types/bleTransport';

const SECRETS = [
  ['an e-mail address', 'private.user@example.org'],
  ['a password', 'correct horse battery staple'],
  ['a token', 'q3Zr8vN1xK5mT0bYw7LcHj2uEa9sDf4GiOp6RtUy'],
  ['animation pixels', 'AAAYAAAAPAAAfgAA/wAB/4AD/8AH/+AP//AAPAAA'],
];

// Sentry caches the fetch function, so every test shares this one.
const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation();

// Sentry calls the previous handler, which rethrows under Jest.
ErrorUtils.setGlobalHandler(jest.fn());

function setUpReporter() {
  fetchMock.mockClear().mockResolvedValue(new Response());
  return createErrorReporter('https://publickey@sentry.invalid/1');
}

async function readSentText() {
  await jest.advanceTimersByTimeAsync(0);
  expect(fetchMock).toHaveBeenCalledTimes(1);
  return fetchMock.mock.lastCall[1].body;
}

async function readSentEvent() {
  const [, , eventJson] = (await readSentText()).split('\n');
  return JSON.parse(eventJson);
}

describe.each(SECRETS)('%s', (_description, secret) => {
  it.each([
    ['message', new Error(`Request failed for ${secret}`)],
    ['name', Object.assign(new Error(), { name: secret })],
    ['property', Object.assign(new Error(), { config: { data: secret } })],
    ['cause', new Error('Request failed', { cause: new Error(secret) })],
    [
      'message line that parses as a filename',
      new Error(`\n    at signIn (${secret}:1:2)`),
    ],
    [
      'message line that parses as a function name',
      new Error(`\n    at ${secret} (main.jsbundle:1:2)`),
    ],
    ['thrown string', secret],
    ['thrown object', { [secret]: secret }],
  ])('is not sent from a %s', async (_source, error) => {
    setUpReporter().reportError(error);

    expect(await readSentText()).not.toContain(secret);
  });

  it('is not sent from an uncaught error', async () => {
    setUpReporter();

    await ErrorUtils.getGlobalHandler()(new Error(secret), true);

    expect(await readSentText()).not.toContain(secret);
  });

  it('is not sent from the scope', async () => {
    const reporter = setUpReporter();

    Sentry.withScope(scope => {
      scope.addBreadcrumb({ message: secret });
      scope.setUser({ email: secret });
      scope.setExtra('value', secret);
      reporter.reportError(new Error('Request failed'));
    });

    expect(await readSentText()).not.toContain(secret);
  });
});

it.each([
  ['index.android.bundle', 'app:///index.android.bundle'],
  [
    '/var/containers/Bundle/Application/1F/Wegbaken.app/main.jsbundle',
    'app:///main.jsbundle',
  ],
])(
  'sends the error class and its position in %s',
  async (bundlePath, filename) => {
    const error = new TypeError('x is undefined');
    error.stack = `TypeError: x is undefined\n    at render (address at ${bundlePath}:1:4711)`;

    setUpReporter().reportError(error);

    expect((await readSentEvent()).exception.values).toMatchObject([
      {
        type: 'TypeError',
        stacktrace: { frames: [{ filename, lineno: 1, colno: 4711 }] },
      },
    ]);
  },
);

it('sends the debug id that selects the source map', async () => {
  const debugId = 'b792ab92-90d1-488b-8431-398b20d8344f';
  const error = new Error();
  error.stack = 'Error\n    at global (address at main.jsbundle:1:1)';
  // Sentry's Metro plugin sets this global at the start of the bundle.
  globalThis._sentryDebugIds = { [error.stack]: debugId };

  setUpReporter().reportError(error);

  expect((await readSentEvent()).debug_meta.images).toEqual([
    { type: 'sourcemap', code_file: 'app:///main.jsbundle', debug_id: debugId },
  ]);
});

it('sends the operating system', async () => {
  setUpReporter().reportError(new Error());

  expect((await readSentEvent()).contexts.os.name).toBe(Platform.OS);
});

it('sends the code of a BLE error', async () => {
  setUpReporter().reportError(new BleTransportError('scanFailed'));

  expect((await readSentEvent()).exception.values).toMatchObject([
    { type: 'BleTransportError', value: 'scanFailed' },
  ]);
});

it('tells Sentry not to record the IP address', async () => {
  setUpReporter().reportError(new Error());

  expect((await readSentEvent()).sdk.settings.infer_ip).toBe('never');
});

it('sends nothing without an error', async () => {
  setUpReporter();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});

it('drops an event silently when Sentry is unreachable', async () => {
  const reporter = setUpReporter();
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  reporter.reportError(new Error());
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).toHaveBeenCalledTimes(1);
  expect(console.error).not.toHaveBeenCalled();
});

it('does not start the native SDK, which bypasses beforeSend', async () => {
  setUpReporter();

  await jest.advanceTimersByTimeAsync(0);

  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

it('writes to the device log when there is no DSN', () => {
  const error = new Error('Request failed');
  console.error.mockImplementationOnce(() => {});

  createErrorReporter(null).reportError(error);

  expect(console.error).toHaveBeenCalledWith(error);
});
