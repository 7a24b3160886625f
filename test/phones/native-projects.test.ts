import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  APP_ID: '',
};

// A copy, because prebuild rewrites package.json and would replace a developer's own projects.
let project: string;

const expo = (command: string[], changes = {}) =>
  execa(join(ROOT, 'node_modules/.bin/expo'), command, {
    cwd: project,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...SETTINGS, ...changes },
  });

const read = (path: string) => readFile(join(project, path), 'utf8');
const found = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, it]) => it);

beforeAll(async () => {
  project = await mkdtemp(join(tmpdir(), 'samobranka-'));
  for (const path of ['package.json', 'app.config.ts', 'expo-config.ts', 'assets', 'src/theme']) {
    await cp(join(ROOT, 'mobile', path), join(project, path), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install']);
}, 180_000);

afterAll(() => rm(project, { recursive: true }));

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  it('asks only for the permissions that the app uses', async () => {
    const kept = /<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g;
    expect(found(await manifest(), kept).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('claims the app’s links on the server’s host, and no other page there', async () => {
    const link =
      /android:scheme="https" android:host="api.example.com" android:pathPrefix="(.+?)"/g;
    expect(found(await manifest(), link).sort()).toEqual([
      '/b/',
      '/link/email/',
      '/link/payment/',
      '/link/sign-in/',
      '/v/',
    ]);
    expect(await manifest()).toContain('android:autoVerify="true"');
    expect(await manifest()).toContain('android:scheme="samobranka"');
  });

  it('carries our name, our id and the Maps key', async () => {
    expect(await read('android/app/src/main/res/values/strings.xml')).toContain('>Самобранка<');
    expect(await read('android/app/build.gradle')).toContain("applicationId 'ru.samobranka.app'");
    expect(await manifest()).toContain('android:value="android-maps-key"');
  });
});

describe('the iOS project', () => {
  const infoPlist = () => read('ios/Samobranka/Info.plist');

  it('explains, in Russian, only the permissions that the app uses', async () => {
    expect(found(await infoPlist(), /<key>NS(\w+)UsageDescription</g).sort()).toEqual([
      'Camera',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
    const reasons = found(await infoPlist(), /UsageDescription<\/key>\s*<string>(.+?)</g);
    for (const reason of reasons) expect(reason).toMatch(/^[А-Я]/);
  });

  it('claims the server’s links', async () => {
    expect(await read('ios/Samobranka/Samobranka.entitlements')).toContain(
      'applinks:api.example.com',
    );
    expect(await infoPlist()).toContain('<string>samobranka</string>');
  });

  it('carries our name, our id and the Maps key', async () => {
    expect(await infoPlist()).toContain('<string>Самобранка</string>');
    expect(await read('ios/Samobranka.xcodeproj/project.pbxproj')).toContain('ru.samobranka.app');
    expect(await infoPlist()).toContain('<string>ios-maps-key</string>');
  });
});

describe('a release', () => {
  it.each(['', 'http://api.example.com'])('is not exported for the address «%s»', async (url) => {
    await expect(expo(['export'], { EXPO_PUBLIC_API_URL: url })).rejects.toThrow(
      'Set EXPO_PUBLIC_API_URL',
    );
  });

  it('gets no native project without a Maps key', async () => {
    const command = ['prebuild', '--no-install', '--platform', 'android'];
    await expect(expo(command, { GOOGLE_MAPS_ANDROID_KEY: '' })).rejects.toThrow(
      'Set GOOGLE_MAPS_ANDROID_KEY',
    );
  });
});
