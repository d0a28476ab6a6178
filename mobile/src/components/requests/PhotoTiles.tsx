import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import type { PhotoSource } from '../../hooks/usePhotoUri';
import { partsId } from '../../i18n/requests';
import { IconButton } from '../IconButton';
import { PhotoViewer } from '../photos/PhotoViewer';
import { PrivateImage } from '../photos/PrivateImage';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

export interface PhotoTilesProps<Source> {
    photos: Source[];
    onRemove?(photo: Source): void;
}

/** A request's photos, each of which opens full screen. */
export function PhotoTiles<Source extends PhotoSource>({
    photos,
    onRemove
}: PhotoTilesProps<Source>): ReactElement | null {
    const styles = useStyles();
    const [viewed, setViewed] = useState<Source>();
    if (photos.length === 0) return null;
    return (
        <Row>
            {photos.map((photo, index) => (
                <View key={typeof photo === 'string' ? photo : photo.path} style={styles.tile}>
                    <Touchable label={partsId.photo(index + 1)} style={styles.fill} onPress={() => setViewed(photo)}>
                        <PrivateImage source={photo} style={styles.photo} />
                    </Touchable>
                    {onRemove && (
                        <IconButton
                            icon="close"
                            label={partsId.removePhoto(index + 1)}
                            size={28}
                            ink="onBrand"
                            fill="strip"
                            style={styles.remove}
                            onPress={() => onRemove(photo)}
                        />
                    )}
                </View>
            ))}
            <PhotoViewer source={viewed} onClose={() => setViewed(undefined)} />
        </Row>
    );
}

const useStyles = themedStyles((palette) => ({
    tile: { width: '32%', maxWidth: 160, flexShrink: 1, aspectRatio: 1 },
    fill: { flex: 1 },
    photo: { flex: 1, borderRadius: radius.lg, borderWidth: 1, borderColor: palette.border },
    remove: { position: 'absolute', top: -space.xs, right: -space.xs }
}));
