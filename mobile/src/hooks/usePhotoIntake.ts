import { useEffect, useRef, useState } from 'react';

import { photos } from '../i18n/photos';
import { discardPhoto, keepPhoto, type KeptPhoto, pickPictures, type Picture } from '../services/photos.service';
import { announce } from '../stores/overlays.store';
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

    async function takeIn(chosen: Promise<Picture[]>): Promise<void> {
        setFailure(undefined);
        try {
            const pictures = await chosen;
            setIsBusy(true);
            const unreadable: string[] = [];
            const surplus: string[] = [];
            let taken = 0;
            // One at a time, since a decoded photo takes tens of megabytes.
            for (const [index, { uri, fileName }] of pictures.entries()) {
                const photo = taken < limit ? await keepPhoto(accountId, uri).catch(() => undefined) : undefined;
                if (!isOpen.current) return await (photo && discardPhoto(photo));
                if (photo) {
                    taken++;
                    onPick(photo);
                } else (taken < limit ? unreadable : surplus).push(fileName || photos.numbered(index + 1));
            }
            if (pictures.length === 0) return;
            if (taken === 0) return setFailure(photos.unreadable);
            onDone();
            if (taken < pictures.length) announce(photos.leftOut(unreadable, surplus, limit));
        } catch {
            setFailure(photos.unreadable);
        } finally {
            setIsBusy(false);
        }
    }

    return {
        isBusy,
        failure,
        fromGallery: () => void takeIn(pickPictures(limit)),
        fromCamera(takePicture) {
            setIsBusy(true);
            void takeIn(takePicture().then((uri) => [{ uri }]));
        }
    };
}
