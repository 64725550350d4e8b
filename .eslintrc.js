const COLOR_RULES = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
    message: 'Use a color token from src/theme.',
  },
  {
    selector: "Property[key.name='fontSize'] > Literal.value",
    message: 'Use a typography token from src/theme.',
  },
];

const ACCESSIBILITY_RULES = [
  {
    selector:
      'JSXOpeningElement[name.name=/^(Pressable|Touchable.*)$/]' +
      ':not(:has(JSXAttribute[name.name=/^(accessibilityRole|role|accessible)$/], JSXSpreadAttribute))',
    message: 'A pressable element needs accessibilityRole.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(TextInput|Switch)$/]' +
      ':not(:has(JSXAttribute[name.name=/^(accessibilityLabel|aria-label|aria-hidden)$/], JSXSpreadAttribute))',
    message: 'An input needs accessibilityLabel.',
  },
  {
    selector:
      'JSXAttribute[name.name=/^(accessibilityLabel|accessibilityHint|aria-label)$/] > Literal',
    message: 'Translate accessibility text with t().',
  },
];

const DATE_FNS_ROOT_IMPORT = {
  name: 'date-fns',
  message: "Import one function per path, such as 'date-fns/format'.",
};

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android',
    'ios',
    'server',
    'build',
    'coverage',
    '/screenshots',
    'test-results',
    'src/api/schema.d.ts',
  ],
  rules: {
    'no-console': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'react-hooks/exhaustive-deps': 'error',
    'eslint-comments/no-use': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [DATE_FNS_ROOT_IMPORT],
            patterns: [
              {
                group: ['**/dev/**', '**/e2e/**'],
                message: 'Shipped code must not import from dev/ or e2e/.',
              },
            ],
          },
        ],
        'no-restricted-syntax': [
          'error',
          ...COLOR_RULES,
          ...ACCESSIBILITY_RULES,
        ],
        'react/jsx-no-literals': [
          'error',
          { noStrings: true, ignoreProps: true },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/theme/**'],
      rules: { 'no-restricted-syntax': 'off' },
    },
    {
      files: ['dev/**', 'e2e/**', '*.config.*'],
      env: { node: true, browser: true },
      rules: { 'no-console': 'off' },
    },
    {
      files: ['dev/jest/**'],
      env: { jest: true },
    },
    {
      // Playwright's test API resembles Jest's but has different semantics.
      files: ['e2e/**'],
      rules: {
        'jest/valid-expect': 'off',
        'react-hooks/rules-of-hooks': 'off',
      },
    },
  ],
};
