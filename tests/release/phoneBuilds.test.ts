import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { PACKAGE_ROOT } from '../../src/config/paths';

const APP_DIR = path.join(PACKAGE_ROOT, 'mobile');
const scratch = mkdtempSync(path.join(tmpdir(), 'spares-phone-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function expo(args: string[], cwd: string, settings = {}) {
    const env = {
        ...process.env,
        ...settings,
        NODE_ENV: undefined,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        CI: '1'
    };
    execFileSync(process.execPath, [path.join(PACKAGE_ROOT, 'node_modules/expo/bin/cli'), ...args], { cwd, env });
}

test('the Android and iOS bundles export', () => {
    const output = path.join(scratch, 'export');
    expo(['export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', output], APP_DIR);
    const { fileMetadata } = JSON.parse(readFileSync(path.join(output, 'metadata.json'), 'utf8'));
    for (const platform of ['android', 'ios']) {
        expect(statSync(path.join(output, fileMetadata[platform].bundle)).size).toBeGreaterThan(1e6);
    }
});

/** Prebuild rewrites package.json, so it runs on a copy. */
function prebuild(project: string, settings = {}) {
    for (const entry of ['package.json', 'app.config.ts', 'index.ts', 'assets']) {
        cpSync(path.join(APP_DIR, entry), path.join(project, entry), { recursive: true });
    }
    symlinkSync(path.join(PACKAGE_ROOT, 'node_modules'), path.join(project, 'node_modules'));
    expo(['prebuild', '--no-install', '--platform', 'all'], project, settings);
}

test("the native projects carry the supplier's name, and the whole of a wide logo", async () => {
    const project = path.join(scratch, 'branded');
    const logo = path.join(scratch, 'logo.png');
    await sharp({ create: { width: 600, height: 200, channels: 3, background: 'blue' } }).toFile(logo);
    symlinkSync(path.join(PACKAGE_ROOT, 'scripts'), path.join(scratch, 'scripts'));
    prebuild(project, { SUPPLIER_NAME: 'Hob & Chill', SUPPLIER_LOGO: logo });

    for (const file of ['android/app/src/main/res/values/strings.xml', 'ios/HobChill/Info.plist']) {
        expect(readFileSync(path.join(project, file), 'utf8')).toContain('>Hob &amp; Chill<');
    }
    for (const icon of [
        'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
        'ios/HobChill/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'
    ]) {
        const { info } = await sharp(path.join(project, icon)).trim().toBuffer({ resolveWithObject: true });
        expect(Math.round(info.width / info.height)).toBe(3);
    }
});

describe('the native projects', () => {
    const project = path.join(scratch, 'app');
    const read = (file: string) => readFileSync(path.join(project, file), 'utf8');
    beforeAll(() => prebuild(project));

    test('Android asks only for what the app uses, and opens its links', () => {
        const manifest = read('android/app/src/main/AndroidManifest.xml');
        const asked = (xml: string, removed: boolean) =>
            (xml.match(/<uses-permission[^>]+>/g) ?? [])
                .filter((tag) => tag.includes('tools:node="remove"') === removed)
                .map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1]);

        // Gradle merges in each library's own manifest.
        const { dependencies } = JSON.parse(read('package.json'));
        const libraryManifests = Object.keys(dependencies).flatMap((name) => {
            const file = path.join(PACKAGE_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml');
            return statSync(file, { throwIfNoEntry: false }) ? [readFileSync(file, 'utf8')] : [];
        });
        const merged = new Set([manifest, ...libraryManifests].flatMap((xml) => asked(xml, false)));
        for (const permission of asked(manifest, true)) merged.delete(permission);

        expect([...merged].sort()).toEqual([
            'ACCESS_NETWORK_STATE',
            'CAMERA',
            'INTERNET',
            'POST_NOTIFICATIONS',
            'VIBRATE'
        ]);
        expect(manifest).toContain('<data android:scheme="spareparts"/>');
        expect(manifest).toContain('android:allowBackup="false"');
        expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
    });

    test('iOS keeps the catalogue and downloads out of its backup', () => {
        expect(read('ios/SpareParts/AppDelegate.swift')).toMatch(
            /-> Bool \{\n.*documentsDirectory\n.*\n.*isExcludedFromBackup = true/
        );
    });

    test('iOS explains each permission, opens its links and can receive pushes', () => {
        const plist = read('ios/SpareParts/Info.plist');
        const explanations = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]+)/g)];
        expect(Object.fromEntries(explanations.map(([, key, text]) => [key, text]))).toEqual({
            NSCameraUsageDescription: expect.stringContaining('barcodes'),
            NSPhotoLibraryUsageDescription: expect.stringContaining('photos of parts')
        });
        expect(plist).toContain('<string>spareparts</string>');
        expect(readdirSync(path.join(project, 'ios'))).toContain('Podfile');
        expect(read('ios/SpareParts/SpareParts.entitlements')).toContain('aps-environment');
    });

    test('iOS 16.4 is enough', () => {
        expect(JSON.parse(read('ios/Podfile.properties.json'))['ios.deploymentTarget']).toBe('16.4');
    });

    test('iOS starts the app from a scene, as the iOS 27 SDK requires', () => {
        expect(read('ios/SpareParts/Info.plist')).toContain('<string>EXExpoAppSceneDelegate</string>');
        const appDelegate = read('ios/SpareParts/AppDelegate.swift');
        expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
        expect(appDelegate).not.toContain('startReactNative');
    });
});
