import { spawn, type ChildProcess } from 'node:child_process';

/** Runs Expo's command line on the browser build. An empty `apiUrl` means the page's own origin. */
export function runExpo(args: string[], apiUrl: string): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}
