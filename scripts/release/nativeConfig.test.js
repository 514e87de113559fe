// Generates both native projects in a temporary directory and checks their privacy configuration.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, it } = require('node:test');

const { AndroidConfig } = require('expo/config-plugins');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'index.js', 'assets', 'plugins'];

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'yarrow-prebuild-'));

async function readManifest(sourceSet) {
  const manifestPath = path.join(
    outputDirectory,
    `android/app/src/${sourceSet}/AndroidManifest.xml`,
  );
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

async function listPermissions(sourceSet, { isRemoved }) {
  const manifest = await readManifest(sourceSet);
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

function readOutputFile(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    stdio: 'pipe',
  });
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android project', () => {
  it('removes the network, microphone and overlay permissions that libraries add', async () => {
    assert.deepEqual(await listPermissions('main', { isRemoved: true }), [
      'INTERNET',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('declares only the expected permissions', async () => {
    assert.deepEqual(await listPermissions('main', { isRemoved: false }), [
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('restores INTERNET in debug builds', async () => {
    assert.deepEqual(await listPermissions('debug', { isRemoved: false }), ['INTERNET']);
  });

  it('disables cloud backup', async () => {
    const { application } = await readManifest('main');
    assert.equal(application[0].$['android:allowBackup'], 'false');
  });

  it('includes the notification icon', () => {
    assert.match(
      readOutputFile('android/app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      /^.PNG/,
    );
  });

  it('lists the Maven repository of Notifee', () => {
    assert.match(
      readOutputFile('android/gradle.properties'),
      /@notifee\/react-native\/android\/libs/,
    );
  });
});

describe('iOS project', () => {
  it('has its own usage strings for the camera and the photo library, and no others', () => {
    const matches = readOutputFile('ios/Yarrow/Info.plist').matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S+)/g,
    );
    assert.deepEqual(
      Object.fromEntries([...matches].map(([, resource, firstWord]) => [resource, firstWord])),
      { Camera: 'Yarrow', PhotoLibrary: 'Yarrow' },
    );
  });

  it('has the time-sensitive entitlement and no push entitlement', () => {
    assert.deepEqual(readOutputFile('ios/Yarrow/Yarrow.entitlements').match(/(?<=<key>)[^<]+/g), [
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });
});
