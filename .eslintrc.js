const FEATURES = [
  'auth',
  'control',
  'editor',
  'library',
  'presets',
  'settings',
  'status',
  'vehicles',
];

/** Lets `src/<directory>` import only itself and `allowedDirectories` from src/. */
function restrictImports(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map(name => `./${name}`),
  };
}

const importZones = [
  restrictImports('shared', []),
  restrictImports('i18n', ['shared']),
  restrictImports('platform', ['shared']),
  restrictImports('store', ['shared', 'i18n']),
  ...FEATURES.map(feature =>
    restrictImports(`features/${feature}`, [
      'store',
      'shared',
      ...(feature === 'control' ? ['features/presets'] : []),
    ]),
  ),
  restrictImports('navigation', ['features', 'store', 'shared']),
  { target: './App.tsx', from: './src/platform' },
  { target: ['./contracts/src', './backend/src'], from: './src' },
  { target: ['./contracts/src', './src'], from: './backend' },
  {
    target: [
      './index.js',
      './App.tsx',
      './src',
      './contracts/src',
      './backend/src',
    ],
    from: ['./dev', './__tests__', './benchmarks', './scripts'],
    message: 'Production code must not import development code.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'build', 'coverage', 'generated'],
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.js', '.json'] },
    },
  },
  rules: {
    curly: 'error',
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importZones },
    ],
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    // Bitmaps and the controller protocol are bit-packed.
    'no-bitwise': 'off',
    'no-nested-ternary': 'error',
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
  ],
};
