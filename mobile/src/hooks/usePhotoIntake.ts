import { useEffect, useRef, useState } from 'react';

import { photos } from '../i18n/photos';
import { discardPhoto, keepPhoto, type KeptPhoto, pickFromGallery } from '../services/photos.service';
import { useUser } from './useUser';

export interface PhotoIntake {
    isBusy: boolean;
    failure: string | undefined;
    fromGallery(): void;
    fromCamera(takePicture: () => Promise<string>): void;
}

/** Compresses and keeps what the user takes or picks, and hands over each photo. */
export function usePhotoIntake(limit: number, onPick: (photo: KeptPhoto) => void, onDone: () => void): PhotoIntake {
    const accountId = useUser()?.id ?? '';
    const [isBusy, setIsBusy] = useState(false);
    const [failure, setFailure] = useState<string>();

    // Closing the sheet cancels a photo that is still being compressed.
    const isOpen = useRef(true);
    useEffect(() => {
        isOpen.current = true;
        return () => void (isOpen.current = false);
    }, []);

    async function takeIn(pictures: Promise<string[]>): Promise<void> {
        setFailure(undefined);
        try {
            const uris = await pictures;
            setIsBusy(true);
            // One at a time, since a decoded photo takes tens of megabytes.
            for (const uri of uris) {
                const photo = await keepPhoto(accountId, uri);
                if (!isOpen.current) return await discardPhoto(photo);
                onPick(photo);
            }
            if (uris.length > 0) onDone();
        } catch {
            setFailure(photos.unreadable);
        } finally {
            setIsBusy(false);
        }
    }

    return {
        isBusy,
        failure,
        fromGallery: () => void takeIn(pickFromGallery(limit)),
        fromCamera(takePicture) {
            setIsBusy(true);
            void takeIn(takePicture().then((uri) => [uri]));
        }
    };
}
