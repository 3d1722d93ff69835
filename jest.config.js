process.env.TZ = 'Asia/Dhaka';

const roots = ['<rootDir>/test'];

/** Runs the production entry point as this platform's bundle would. */
function phone(platform) {
  const babel = {
    caller: { name: 'metro', bundler: 'jest', platform },
    overrides: [{ test: './src', plugins: ['./test/phone/require-context.js'] }],
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel] },
    transformIgnorePatterns: ['/node_modules/(?!@?react-native|@?expo|standard-navigation|uuid)'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/native-modules.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(tsx?|m?js)$': '@swc/jest' },
      // These dependencies of msw ship only as ES modules.
      transformIgnorePatterns: [
        '/node_modules/(?!.*(rettime|until-async|@open-draft)/)',
        '\\.generated\\.js$',
      ],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    phone('android'),
    phone('ios'),
  ],
};
