import { createDefaultSettings } from './settings';

test.each([
  [['fr-CA'], 'fr'],
  [['de-DE', 'es-MX', 'en-GB'], 'es'],
  [['de-DE'], 'en'],
  [[], 'en'],
])('chooses the first supported language of %j', (localeTags, expectedLanguage) => {
  expect(createDefaultSettings(localeTags).language).toBe(expectedLanguage);
});

test('starts metric, with every alert on at 50 m', () => {
  expect(createDefaultSettings(['en-US'])).toMatchObject({
    units: 'metric',
    alertsEnabled: true,
    thresholdM: 50,
    vibrate: true,
    beep: true,
  });
});
