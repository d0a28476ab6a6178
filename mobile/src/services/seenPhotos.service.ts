import type { Session } from '@contract/accounts.contract';
import { uploadUrl } from '@contract/uploads.contract';

import { deviceFiles } from '../platform/files';
import { currentSession } from '../stores/session.store';
import { fetchBytes } from './fetchBytes';
import { photoFolderOf } from './photos.service';

// Uploads are kept as files of the account's own, not in the image cache, so that they show offline and leave at
// sign-out. A name starts with the time, so that sorting finds the oldest.
const MOST_KEPT = 200;

const folderOf = (accountId: string): string => `${photoFolderOf(accountId)}/seen`;
const nameEndOf = (url: string): string => `${url.split('/').pop()}.jpg`;

export async function rememberUpload(accountId: string, url: string, jpeg: Uint8Array<ArrayBuffer>): Promise<string> {
    const folder = folderOf(accountId);
    const path = `${folder}/${Date.now()}-${nameEndOf(url)}`;
    // It may have signed out while the photo was on its way.
    if (currentSession()?.user.id !== accountId) return path;
    const surplus = (await deviceFiles.list(folder)).sort().slice(0, 1 - MOST_KEPT);
    await Promise.all(surplus.map((name) => deviceFiles.remove(`${folder}/${name}`)));
    await deviceFiles.write(path, jpeg);
    return path;
}

async function download({ token, user }: Session, url: string, signal: AbortSignal): Promise<string> {
    const headers = { Authorization: `Bearer ${token}` };
    // Parsed first, so that the token goes to no other address.
    return rememberUpload(
        user.id,
        url,
        await fetchBytes(uploadUrl.parse(url), { type: 'image/jpeg', headers, signal })
    );
}

/** Where an upload is among `deviceFiles`, once fetched if need be. */
export async function pathOfUpload(session: Session, url: string, signal: AbortSignal): Promise<string> {
    const folder = folderOf(session.user.id);
    const name = (await deviceFiles.list(folder)).find((each) => each.endsWith(nameEndOf(url)));
    return name ? `${folder}/${name}` : download(session, url, signal);
}

export function forgetSeenPhotos(accountId: string): Promise<void> {
    return deviceFiles.remove(folderOf(accountId));
}
