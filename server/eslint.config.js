import js from '@eslint/js';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['src/pages/assets/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**', 'content/**', 'scripts/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '(^|/)(dev|test)/',
              message: 'Production code must not import dev/ or test/.',
            },
          ],
        },
      ],
    },
  },
];
