process.env.TZ = 'Asia/Dhaka';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.tsx?$': '@swc/jest' },
      moduleNameMapper,
    },
  ],
};
