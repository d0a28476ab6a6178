import path from 'node:path';

import type { PageImageSize } from '../../../contract/viewer.contract';

/** Everything under pages/ is a cache, and may be deleted at any time. */
export function pageImageFolderOf(publicDir: string, sha256: string): string {
    return path.join(publicDir, 'pages', sha256);
}

export function pageImageFileOf(publicDir: string, sha256: string, page: number, size: PageImageSize): string {
    return path.join(pageImageFolderOf(publicDir, sha256), `${page}.${size}.webp`);
}
