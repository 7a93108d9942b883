/**
 * ESLint rules for code that runs on the phone. These APIs work in Jest and in the browser preview,
 * but Hermes or React Native lacks them or implements them incorrectly. The `lib` setting of React
 * Native's tsconfig rejects the remaining ECMAScript additions.
 */
const UNAVAILABLE_MESSAGE = 'Hermes and React Native do not reliably provide it.';

const UNAVAILABLE_GLOBALS = [
  'Buffer',
  'ReadableStream',
  'Temporal',
  'TextDecoder',
  'localStorage',
  'structuredClone',
];

const UNAVAILABLE_PROPERTIES = [
  { object: 'AbortSignal', property: 'abort' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
];

const URL_MESSAGE = "React Native's URL class accepts invalid input. Use httpsUrlSchema.";

module.exports = {
  'no-restricted-globals': [
    'error',
    ...UNAVAILABLE_GLOBALS.map(name => ({ name, message: UNAVAILABLE_MESSAGE })),
    { name: 'crypto', message: 'Use getRandomBytes from Services.' },
    { name: 'URL', message: URL_MESSAGE },
    { name: 'URLSearchParams', message: 'In React Native it truncates a value at "=".' },
  ],
  'no-restricted-properties': [
    'error',
    ...UNAVAILABLE_PROPERTIES.map(property => ({ ...property, message: UNAVAILABLE_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      // z.url(), z.httpUrl() and z.string().url() validate with the URL class.
      selector: 'CallExpression[callee.property.name=/^(url|httpUrl)$/]',
      message: URL_MESSAGE,
    },
    {
      selector: 'Property[key.name="timeZone"]',
      message: "Hermes can throw on a time zone alias. Use the timestamp's own UTC offset.",
    },
    {
      selector:
        'MemberExpression[property.name="reason"]:matches([object.name="signal"], [object.property.name="signal"])',
      message: "React Native's AbortSignal has no reason.",
    },
  ],
};
