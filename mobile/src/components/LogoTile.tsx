import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '../hooks/usePalette';

const NUT = 'M377 278H647L782 512 647 746H377L242 512ZM512 372a140 140 0 1 0 0 280 140 140 0 1 0 0-280Z';

/** The mark of assets/mark.svg, for the brand gradient. */
export function LogoTile({ size }: { size: number }): ReactElement {
    const { onBrand, onBrandTint, gold } = usePalette();
    return (
        <Svg width={size} height={size} viewBox="112 112 800 800" aria-hidden>
            <Rect x={112} y={112} width={800} height={800} rx={200} fill={onBrandTint} />
            <Path d={NUT} fill={onBrand} fillRule="evenodd" />
            <Circle cx={512} cy={512} r={82} fill="none" stroke={gold} strokeWidth={44} />
        </Svg>
    );
}
