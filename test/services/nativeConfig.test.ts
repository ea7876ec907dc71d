import { execSync } from 'node:child_process';

// The manifest and Info.plist as the config plugins leave them.
const config = JSON.parse(execSync('npx expo config --type introspect --json').toString());
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

it.each([
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
  // For "Save Image" in the share sheet.
  'NSPhotoLibraryAddUsageDescription',
])("explains %s in the app's own words", (key) => {
  expect(ios.infoPlist[key]).toMatch(/^Deedbook /);
});

it.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('removes the unused permission %s', (name) => {
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
  });
});

it("registers the sign-in redirect's scheme on iOS", () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
    config.ios.bundleIdentifier,
  );
});

it("registers the sign-in redirect's scheme on Android", () => {
  expect(manifest.application[0].activity[0]['intent-filter'].at(-1).data).toContainEqual({
    $: { 'android:scheme': config.android.package },
  });
});

it("raises AsyncStorage's size limit on Android", () => {
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '200' }),
  );
});
