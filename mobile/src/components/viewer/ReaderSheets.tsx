import type { ReactElement } from 'react';

import type { ManualReader } from '../../hooks/viewer/useManualReader';
import { ContentsSheet } from './ContentsSheet';
import { JumpSheet } from './JumpSheet';
import { PagePartsSheet } from './PagePartsSheet';
import { PartSheet } from './PartSheet';

export function ReaderSheets({ reader }: { reader: ManualReader }): ReactElement | null {
    const { sheet, showSheet, goTo, manual } = reader;
    const close = (): void => showSheet(undefined);

    function pick(page: number): void {
        close();
        goTo(page);
    }

    if (!sheet) return null;
    if (sheet === 'contents') return <ContentsSheet reader={reader} onPick={pick} onClose={close} />;
    if (sheet === 'jump') return <JumpSheet pages={manual.pages} onPick={pick} onClose={close} />;
    if (sheet === 'parts') return <PagePartsSheet reader={reader} />;
    return <PartSheet manual={manual} entries={sheet} onClose={close} />;
}
