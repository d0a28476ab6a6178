import type { PartSummary } from '@contract/parts.contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { spins } from '../../i18n/spins';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

/** The way into a part's 360° view. Nothing is drawn for a part without one. */
export function SpinPreview({ part: { spinSetId, partNumber } }: { part: PartSummary }): ReactElement | null {
    const navigation = useNavigation();
    if (!spinSetId) return null;
    return (
        <Card flush>
            <ListRow
                icon="sync"
                title={spins.title}
                detail={spins.previewHint}
                onPress={() => navigation.navigate('Spin', { id: spinSetId, partNumber })}
            />
        </Card>
    );
}
