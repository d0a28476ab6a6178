import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import icon from '../../assets/icon.png';
import { usePalette } from '../hooks/usePalette';

export function LogoTile({ size }: { size: number }): ReactElement {
    const borderColor = usePalette().onBrandTint;
    const tile = { width: size, height: size, borderRadius: size / 4, borderWidth: 1.5, borderColor };
    return <Image source={icon} alt="" accessibilityLabel="" style={tile} />;
}
