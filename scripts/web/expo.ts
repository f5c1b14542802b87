import { execFileSync } from 'node:child_process';

/** Runs Expo's command line with no network and no telemetry. */
export function runExpo(args: string[], cwd = process.cwd()): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    // The widget plugin warns without a team, which only a real iOS build needs.
    env: { APPLE_TEAM_ID: 'TEAMID0000', ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
