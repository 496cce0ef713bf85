const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gluestack-',
  '@legendapp',
  '@shopify/flash-list',
  '@gorhom',
  '@hookform',
];

const SHARED_OPTIONS = {
  roots: ['<rootDir>/src'],
  setupFiles: ['<rootDir>/dev/testing/hermes.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
};

function createPhoneProject(platform, testMatch) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    // The fakes load their UI on first use, so a service test never loads the design system.
    transform: {
      '/dev/gateways/.+\\.tsx?$': [
        'babel-jest',
        { presets: [['babel-preset-expo', { lazyImports: true }]] },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first test of a run waits for Babel to fill its cache.
  testTimeout: 300_000,
  // The default would use a single worker on 2 cores.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...SHARED_OPTIONS, displayName: 'domain', testMatch: ['**/src/domain/**/*.test.ts'] },
    createPhoneProject('ios', ['**/__tests__/*.test.ts?(x)', '!**/src/domain/**']),
    // Only the device gateways branch on the platform. The shell tests cover start-up on both.
    createPhoneProject('android', [
      '**/{gateways/device,components/shell}/__tests__/*.test.ts?(x)',
    ]),
  ],
};
