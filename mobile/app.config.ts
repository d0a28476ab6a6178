import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withAppDelegate, withGradleProperties } from 'expo/config-plugins';

const BRAND = '#8D1B3D';
const APP_ID = process.env.APP_ID ?? 'com.example.spareparts';
const cameraPermission = 'Scan part barcodes and photograph parts for the support team.';

const supplierName = process.env.SUPPLIER_NAME || undefined;

interface Artwork {
    /** Holds icon.png and mark.png. */
    folder: string;
    backgroundColor: string;
    logoUrl?: string;
}

/** Expo reads this file synchronously, so the drawing is done by another process. */
function artworkFrom(logo: string): Artwork {
    const folder = './.expo/brand';
    const output = path.join(__dirname, folder);
    execFileSync(process.execPath, [path.join(__dirname, '../scripts/draw-brand.mjs'), logo, output]);
    const logoUrl = `data:image/webp;base64,${readFileSync(path.join(output, 'logo.webp'), 'base64')}`;
    return { folder, backgroundColor: '#FFFFFF', logoUrl };
}

const { folder, backgroundColor, logoUrl }: Artwork = process.env.SUPPLIER_LOGO
    ? artworkFrom(process.env.SUPPLIER_LOGO)
    : { folder: './assets', backgroundColor: BRAND };
const icon = `${folder}/icon.png`;
const mark = `${folder}/mark.png`;

const config: ExpoConfig = {
    name: supplierName ?? 'Spare Parts',
    slug: 'spare-parts-catalog',
    version: '1.2.0',
    scheme: 'spareparts',
    icon,
    // Shown until the server has been reached.
    extra: { brand: { name: supplierName, logoUrl } },
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
        package: APP_ID,
        adaptiveIcon: {
            foregroundImage: mark,
            // A logo with a solid background would make a blank shape.
            monochromeImage: logoUrl ? undefined : mark,
            backgroundColor
        },
        googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
        // Queued messages and cached records are private, and belong to this phone alone.
        allowBackup: false,
        blockedPermissions: [
            'RECORD_AUDIO',
            'SYSTEM_ALERT_WINDOW',
            'READ_EXTERNAL_STORAGE',
            'WRITE_EXTERNAL_STORAGE',
            'ACCESS_WIFI_STATE',
            'RECEIVE_BOOT_COMPLETED'
        ].map((name) => `android.permission.${name}`)
    },
    web: { favicon: icon, themeColor: BRAND, lang: 'en-GB' },
    experiments: { baseUrl: process.env.WEB_BASE_URL },
    plugins: [
        // The manual viewer's pdf.js needs Safari 16.4. Built with the iOS 27 SDK, an app without scenes cannot launch.
        ['expo-build-properties', { ios: { deploymentTarget: '16.4', enableSceneSupport: true } }],
        ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
        [
            'expo-image-picker',
            {
                cameraPermission,
                microphonePermission: false,
                photosPermission: 'Choose photos of parts and barcodes to look up or send to the support team.'
            }
        ],
        ['expo-notifications', { icon: './assets/mark.png', color: BRAND, defaultChannel: 'messages' }],
        ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        ['expo-splash-screen', { image: mark, imageWidth: 200, backgroundColor }]
    ]
};

const IOS_LAUNCH = /didFinishLaunchingWithOptions launchOptions[^{]+\{\n/;
const EXCLUDE_FROM_BACKUP = `    var documents = URL.documentsDirectory
    var backup = URLResourceValues()
    backup.isExcludedFromBackup = true
    try? documents.setResourceValues(backup)

`;

// iOS backs the document folder up to iCloud, where the catalogue and manuals would fill the engineer's own storage.
const withoutBackup = withAppDelegate(config, (ios) => {
    const source = ios.modResults.contents.replace(EXCLUDE_FROM_BACKUP, '');
    if (!IOS_LAUNCH.test(source)) throw new Error('AppDelegate.swift has no launch method to extend');
    ios.modResults.contents = source.replace(IOS_LAUNCH, `$&${EXCLUDE_FROM_BACKUP}`);
    return ios;
});

// AsyncStorage on Android stops at 6 MB unless told otherwise, and long lists must not crowd out unsent writes.
export default withGradleProperties(withoutBackup, (gradle) => {
    gradle.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' });
    return gradle;
});
