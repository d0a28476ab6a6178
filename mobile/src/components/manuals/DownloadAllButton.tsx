import type { Manual } from '@contract/manuals.contract';
import sumBy from 'lodash/sumBy';
import { type ReactElement, useState } from 'react';

import { useStillToDownload } from '../../hooks/manuals/useDownload';
import { useStartDownloads } from '../../hooks/manuals/useStartDownloads';
import { manualsCopy } from '../../i18n/manuals';
import { formatBytes } from '../../utils/format';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow, SwitchRow } from '../ListRow';
import { Sheet } from '../Sheet';

export interface DownloadManualsSheetProps {
    manuals: Manual[];
    visible: boolean;
    title?: string;
    onClose(): void;
}

const sizeOf = (manuals: Manual[]): string => formatBytes(sumBy(manuals, 'sizeBytes'));

/** Offers those of the manuals that the device lacks. With none to offer, it stays shut. */
export function DownloadManualsSheet({
    manuals,
    visible,
    title = manualsCopy.downloadManuals,
    onClose
}: DownloadManualsSheetProps): ReactElement {
    const wanted = useStillToDownload(manuals);
    const startDownloads = useStartDownloads();
    const [wifiOnly, setWifiOnly] = useState(false);

    function download(): void {
        onClose();
        startDownloads(wanted, { wifiOnly });
    }

    return (
        <Sheet visible={visible && wanted.length > 0} title={title} onClose={onClose}>
            <Card flush>
                <ListRow
                    icon="book-outline"
                    title={manualsCopy.totalOf(wanted.length, sizeOf(wanted))}
                    detail={manualsCopy.worksOffline}
                />
                <SwitchRow
                    icon="wifi-outline"
                    title={manualsCopy.waitForWifi}
                    detail={manualsCopy.waitForWifiHint}
                    value={wifiOnly}
                    onChange={setWifiOnly}
                />
            </Card>
            <Button title={manualsCopy.download} icon="download-outline" onPress={download} />
        </Sheet>
    );
}

export function DownloadAllButton({ manuals }: { manuals: Manual[] }): ReactElement | null {
    const wanted = useStillToDownload(manuals);
    const [isOffering, setIsOffering] = useState(false);
    if (wanted.length === 0) return null;
    return (
        <>
            <Button
                title={manualsCopy.downloadAll(sizeOf(wanted))}
                look="secondary"
                icon="download-outline"
                onPress={() => setIsOffering(true)}
            />
            <DownloadManualsSheet manuals={manuals} visible={isOffering} onClose={() => setIsOffering(false)} />
        </>
    );
}
