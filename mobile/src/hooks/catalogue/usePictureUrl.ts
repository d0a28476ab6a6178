import { useEffect, useState } from 'react';

import { openSavedPicture, savedPictureOf } from '../../services/catalogue/savedPictures.service';
import { useSavedModelsStore } from '../../stores/catalogue.store';

/** Where to show a thumbnail or logo from: a saved model's file if there is one, else the server. */
export function usePictureUrl(url: string | null): string | null {
    const picture = useSavedModelsStore(({ saved }) => (url ? savedPictureOf(url, saved) : undefined));
    const [opened, setOpened] = useState<typeof picture>();
    useEffect(() => {
        if (picture && !picture.uri) void openSavedPicture(picture).then(() => setOpened(picture));
    }, [picture]);
    if (!picture) return url;
    return picture.uri ?? (opened === picture ? url : null);
}
