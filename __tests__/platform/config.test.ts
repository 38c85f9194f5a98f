import './support/mockNativeModules';
import Config from 'react-native-config';
import { readConfig } from '../../src/platform/config';

afterEach(() => jest.restoreAllMocks());

it('reads an empty SENTRY_DSN as null', () => {
  expect(readConfig()).toEqual({
    backendUrl: 'https://backend.invalid',
    sentryDsn: null,
  });
});

it('names BACKEND_URL when it is empty', () => {
  jest.replaceProperty(Config, 'BACKEND_URL', '');

  expect(readConfig).toThrow('BACKEND_URL is not set');
});
