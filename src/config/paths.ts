import path from 'node:path';

// The package names itself, so this holds for the source, the build and an installed copy alike.
export const PACKAGE_ROOT = path.dirname(require.resolve('spare-parts-catalog/package.json'));
/** For running the source, as tests do. */
export const TYPESCRIPT_LOADER = path.join(PACKAGE_ROOT, 'scripts', 'load-typescript.js');
export const MIGRATIONS_DIR = path.join(PACKAGE_ROOT, 'migrations');
export const WEB_APP_DIR = path.join(PACKAGE_ROOT, 'dist', 'web');
export const PLATE_READER_DIR = path.join(PACKAGE_ROOT, 'dist', 'plate-reader');

/** Every stored file is under here, so that nodes can share one volume and a backup can copy one folder. */
export function mediaDirOf(dataDir: string): string {
    return path.join(dataDir, 'media');
}
