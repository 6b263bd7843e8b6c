const reactNative = require('@react-native/eslint-config/flat');

const useTheClock = 'Take the time from the clock that the server was handed.';

module.exports = [
  {ignores: ['android', 'ios', 'vendor', '.cache', 'test-results']},
  ...reactNative,
  {
    languageOptions: {globals: {URL: 'readonly'}},
    // Availability and play styles are bit masks.
    rules: {'no-bitwise': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['server/src/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: useTheClock,
        },
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: useTheClock,
        },
      ],
    },
  },
  {
    // The one place where the real clock is made.
    files: ['server/src/main.ts'],
    rules: {'no-restricted-syntax': 'off'},
  },
];
