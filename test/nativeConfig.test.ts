import { execFileSync } from 'node:child_process';

// What `expo prebuild` would write into the native projects.
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://points.example.org' },
});
const { ios, android } = JSON.parse(output)._internal.modResults;

test('the only iOS entitlement is for the server’s links', () => {
  expect(ios.entitlements).toEqual({ 'com.apple.developer.associated-domains': ['applinks:points.example.org'] });
});

test('the only iOS permission text is the microphone’s', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys).toEqual(['NSMicrophoneUsageDescription']);
});

test('Android claims the server’s invitation links', () => {
  const intentFilters = android.manifest.manifest.application[0].activity[0]['intent-filter'];

  expect(intentFilters.flatMap((filter) => filter.data ?? [])).toContainEqual({
    $: { 'android:scheme': 'https', 'android:host': 'points.example.org', 'android:pathPrefix': '/invite' },
  });
});
