// Node has these APIs and Hermes does not, so a screen that depends on one must fail here too.
const NON_HERMES_APIS = [
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [
    Intl,
    [
      'PluralRules',
      'DisplayNames',
      'RelativeTimeFormat',
      'ListFormat',
      'Locale',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
];

for (const [owner, propertyNames] of NON_HERMES_APIS) {
  for (const propertyName of propertyNames) delete owner[propertyName];
}
