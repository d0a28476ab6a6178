import type { Manual } from '@contract/manuals.contract';
import type { ReactElement } from 'react';

import { manualsCopy } from '../../i18n/manuals';
import { AppText } from '../AppText';
import { Column } from '../Stack';
import { DownloadAllButton } from './DownloadAllButton';
import { ManualCard } from './ManualCard';

export function ModelManuals({ manuals }: { manuals: Manual[] }): ReactElement {
    if (manuals.length === 0) return <AppText ink="quiet">{manualsCopy.noModelManuals}</AppText>;
    return (
        <Column>
            <DownloadAllButton manuals={manuals} />
            {manuals.map((manual) => (
                <ManualCard key={manual.id} manual={manual} />
            ))}
        </Column>
    );
}
