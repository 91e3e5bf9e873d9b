import { execSync } from 'node:child_process';

const resolved = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1' },
  }),
);
const { android, ios } = resolved._internal.modResults;

test('the Android release asks for no permission, and blocks those that libraries merge in', () => {
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission'].map(({ $ }) => [
    $['android:name'].split('.').at(-1),
    $['tools:node'],
  ]);
  expect(Object.fromEntries(permissions)).toEqual({
    INTERNET: 'remove',
    READ_EXTERNAL_STORAGE: 'remove',
    SYSTEM_ALERT_WINDOW: 'remove',
    VIBRATE: 'remove',
    WRITE_EXTERNAL_STORAGE: 'remove',
  });
  expect(manifest.application[0].$['android:allowBackup']).toBe('true');
});

test('the iOS release has no usage description, follows dark mode and is backed up', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'))).toEqual([]);
  expect(ios.infoPlist).toMatchObject({
    RCTAsyncStorageExcludeFromBackup: false,
    UIUserInterfaceStyle: 'Automatic',
  });
});
