// Checks what `npm run build:phones` bundled, and the manifests that the app config generates. No platform SDK is used.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import type { AndroidConfig } from 'expo/config-plugins';

interface Generated {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
}

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};
const config = JSON.parse(execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' })) as {
  _internal: { modResults: Generated };
};
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application?.[0];

void test('Android asks for location only while in use, and for no microphone, overlay or storage', () => {
  const names = (removed: boolean): string[] =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(names(false), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  // These are also struck from the libraries' own manifests.
  assert.deepEqual(names(true), [
    'ACCESS_BACKGROUND_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

void test('Android has cloud backup off, and needs no camera or GPS', () => {
  assert.equal(application?.$['android:allowBackup'], 'false');
  const required = new Map(manifest['uses-feature']?.map(({ $ }) => [$['android:name'], $['android:required']]));
  assert.equal(required.get('android.hardware.camera'), 'false');
  assert.equal(required.get('android.hardware.location.gps'), 'false');
});

void test('iOS asks for the camera, photos and location while in use, with no background mode or push', () => {
  // The development client adds the local network's text, and takes it out of a release build.
  const reasons = Object.keys(ios.infoPlist).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
  assert.deepEqual(reasons.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  assert.equal(ios.entitlements['aps-environment'], undefined);
});

void test('both phones get their map key from the environment, and their widget', () => {
  const key = application?.['meta-data']?.find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY');
  assert.equal(key?.$['android:value'], 'android-key');
  assert.equal(ios.infoPlist.GMSApiKey, 'ios-key');
  assert.ok(application?.receiver?.some(({ $ }) => $['android:name'].endsWith('LatestField')));
  assert.deepEqual(ios.entitlements['com.apple.security.application-groups'], ['group.org.landplot.measurement']);
});

const NOT_FOR_PHONES =
  /^\/?src\/.*\.web\.\w+$|__tests__|__mocks__|^\/?(jest|e2e|bench|scripts)\/|node_modules\/(react-native-web|react-dom|@turf|@playwright|fast-check)\//;

for (const platform of ['android', 'ios']) {
  void test(`the ${platform} bundle has Google's map, and no web-only or test code`, () => {
    const folder = join('dist-phones/_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => (JSON.parse(readFileSync(join(folder, file), 'utf8')) as { sources: string[] }).sources);
    assert.ok(sources.some((source) => source.endsWith('src/components/map/GoogleCanvas.tsx')));
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_PHONES.test(source)),
      [],
    );
  });
}
