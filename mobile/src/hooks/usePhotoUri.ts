import { useQuery } from '@tanstack/react-query';

import { deviceFiles } from '../platform/files';
import type { KeptPhoto } from '../services/photos.service';
import { pathOfUpload } from '../services/seenPhotos.service';
import { useSessionStore } from '../stores/session.store';

export type { KeptPhoto };

const TRY_AGAIN_MS = 10_000;

/** An upload's URL, or a photo that is still on the device. */
export type PhotoSource = string | KeptPhoto;

export function usePhotoUri(source: PhotoSource): { uri: string | undefined; isUnavailable: boolean } {
    const session = useSessionStore((state) => state.session);
    const { data, isError } = useQuery({
        queryKey: [session?.user.id, 'photo', source],
        async queryFn({ signal }) {
            if (!session) return null;
            return deviceFiles.uriOf(
                typeof source === 'string' ? await pathOfUpload(session, source, signal) : source.path
            );
        },
        networkMode: 'always',
        refetchOnReconnect: true,
        refetchInterval: ({ state }) => state.errorUpdateCount > 0 && state.data === undefined && TRY_AGAIN_MS,
        staleTime: Infinity,
        gcTime: 0,
        retry: 1,
        meta: { keep: 'never' }
    });
    return { uri: data ?? undefined, isUnavailable: isError || data === null };
}
