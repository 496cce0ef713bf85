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

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first test of a run waits for Babel to fill its cache.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['**/__tests__/*.test.ts?(x)']),
    // Only the device gateways branch on the platform. The shell tests cover start-up on both.
    createProject('android', ['**/{gateways/device,components/shell}/__tests__/*.test.ts?(x)']),
  ],
};
