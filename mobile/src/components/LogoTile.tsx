import { Image } from 'expo-image';
import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useBrand } from '../hooks/useBrand';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePalette } from '../hooks/usePalette';

const NUT = 'M377 278H647L782 512 647 746H377L242 512ZM512 372a140 140 0 1 0 0 280 140 140 0 1 0 0-280Z';
const MAX_ASPECT_RATIO = 2.25;

/** The mark of assets/mark.svg. */
function ProductMark({ size }: { size: number }): ReactElement {
    const { onBrand, onBrandTint, gold } = usePalette();
    return (
        <Svg width={size} height={size} viewBox="112 112 800 800" aria-hidden>
            <Rect x={112} y={112} width={800} height={800} rx={200} fill={onBrandTint} />
            <Path d={NUT} fill={onBrand} fillRule="evenodd" />
            <Circle cx={512} cy={512} r={82} fill="none" stroke={gold} strokeWidth={44} />
        </Svg>
    );
}

/** The supplier's logo for the brand gradient, or the product's mark without one. The tile widens for a wide logo. */
export function LogoTile({ size }: { size: number }): ReactElement {
    const { logoUrl } = useBrand();
    const { onBrand } = usePalette();
    const [aspectRatio, setAspectRatio] = useState(1);
    const attempt = `${useIsOnline()} ${logoUrl}`;
    const [failedAttempt, setFailedAttempt] = useState<string>();
    if (!logoUrl || failedAttempt === attempt) return <ProductMark size={size} />;
    const tile = { width: size * aspectRatio, height: size, padding: size / 10, borderRadius: size / 4 };
    return (
        <View aria-hidden style={[tile, { backgroundColor: onBrand }]}>
            <Image
                source={logoUrl}
                alt=""
                accessibilityLabel=""
                contentFit="contain"
                cachePolicy="memory-disk"
                style={styles.logo}
                onLoad={({ source }) => setAspectRatio(clamp(source.width / source.height, 1, MAX_ASPECT_RATIO))}
                onError={() => setFailedAttempt(attempt)}
            />
        </View>
    );
}

const styles = StyleSheet.create({ logo: { flex: 1 } });
