import easJson from '../eas.json';
import { assertProductionUrls } from './assertProductionUrls';

const URLS = {
  EXPO_PUBLIC_RATE_URL: 'https://example.com/rate',
  EXPO_PUBLIC_FEEDBACK_URL: 'mailto:feedback@example.com',
};

test('of the profiles in eas.json, only production refuses to build without the URLs', () => {
  const isRefused = (profile) => {
    try {
      assertProductionUrls({ EAS_BUILD_PROFILE: profile });
      return false;
    } catch {
      return true;
    }
  };

  expect(Object.keys(easJson.build).map((profile) => [profile, isRefused(profile)])).toEqual([
    ['development', false],
    ['production', true],
  ]);
});

test('a local build needs no URL', () => {
  expect(() => assertProductionUrls({})).not.toThrow();
});

test('production builds with both URLs', () => {
  expect(() => assertProductionUrls({ ...URLS, EAS_BUILD_PROFILE: 'production' })).not.toThrow();
});

test.each([undefined, '', 'example.com/rate'])('the error names a variable set to %p', (value) => {
  const environment = { ...URLS, EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_RATE_URL: value };

  expect(() => assertProductionUrls(environment)).toThrow(
    'The production profile needs an absolute URL in EXPO_PUBLIC_RATE_URL.',
  );
});
