import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';

import { scanner } from '../../i18n/scanner';
import { clearCheckedScans, isWaiting, useScansStore } from '../../stores/scans.store';
import { formatAge } from '../../utils/format';
import { readableCode } from '../../utils/readableCode';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

const MAX_CODE_LENGTH = 60;

export interface RecentScansSheetProps {
    visible: boolean;
    onPick(code: string): void;
    onClose(): void;
}

export function RecentScansSheet({ visible, onPick, onClose }: RecentScansSheetProps): ReactElement {
    const { scans } = useScansStore();
    function pick(code: string): void {
        onClose();
        onPick(code);
    }
    return (
        <Sheet visible={visible} title={scanner.recent} onClose={onClose}>
            {scans.length === 0 ? (
                <AppText ink="quiet">{scanner.noRecent}</AppText>
            ) : (
                <Card flush>
                    {scans.map((scan) => (
                        <ListRow
                            key={scan.code}
                            icon={isWaiting(scan) ? 'time-outline' : 'barcode-outline'}
                            tone={isWaiting(scan) ? 'warning' : 'brand'}
                            title={scan.outcome ?? scanner.waiting}
                            detail={`${truncate(readableCode(scan.code), { length: MAX_CODE_LENGTH })} · ${formatAge(scan.scannedAt)}`}
                            onPress={() => pick(scan.code)}
                        />
                    ))}
                </Card>
            )}
            {!scans.every(isWaiting) && <Button look="plain" title={scanner.clearRecent} onPress={clearCheckedScans} />}
        </Sheet>
    );
}
