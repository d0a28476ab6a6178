import { useEffect, useState } from 'react';

import { openSavedPicture, pictureName } from '../../services/catalogue/savedPictures.service';
import { useModelSavingStore } from '../../stores/catalogue.store';

/** Where to show a thumbnail or logo from: a saved model's file if there is one, else the server. */
export function usePictureUrl(url: string | null): string | null {
    const picture = useModelSavingStore(({ pictures }) => (url ? pictures.get(pictureName(url)) : undefined));
    const [opened, setOpened] = useState<typeof picture>();
    useEffect(() => {
        if (picture && !picture.uri) void openSavedPicture(picture).then(() => setOpened(picture));
    }, [picture]);
    if (!picture) return url;
    return picture.uri ?? (opened === picture ? url : null);
}
