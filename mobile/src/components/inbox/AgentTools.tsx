import type { Manual } from '@contract/manuals.contract';
import { type ReactElement, useState } from 'react';

import { attachmentOf } from '../../hooks/chat/useAskInChat';
import type { ComposerState } from '../../hooks/chat/useComposer';
import { inbox } from '../../i18n/inbox';
import { SharePartChip } from '../chat/SharePartChip';
import { Chip, ChipRow } from '../Chip';
import { ManualPicker } from '../manuals/ManualPicker';
import { ManualPageForm } from './ManualPageForm';
import { SavedRepliesSheet } from './SavedRepliesSheet';

export function AgentTools({ composer }: { composer: ComposerState }): ReactElement {
    const { isNote } = composer;
    const [sheet, setSheet] = useState<'replies' | 'manuals'>();
    const [manual, setManual] = useState<Manual>();
    const closeSheet = (): void => setSheet(undefined);

    if (manual) {
        const send = (page: number): void => {
            setManual(undefined);
            composer.attach(attachmentOf({ manual, page }));
        };
        return <ManualPageForm manual={manual} onSend={send} onCancel={() => setManual(undefined)} />;
    }
    return (
        <>
            <ChipRow>
                <Chip
                    icon="lock-closed-outline"
                    text={inbox.note}
                    selected={isNote}
                    onPress={() => composer.setIsNote(!isNote)}
                />
                {/* These go to the customer, so they are put away while a note is being written. */}
                {!isNote && (
                    <>
                        <Chip icon="flash-outline" text={inbox.savedReplies} onPress={() => setSheet('replies')} />
                        <SharePartChip composer={composer} />
                        <Chip icon="book-outline" text={inbox.shareManual} onPress={() => setSheet('manuals')} />
                    </>
                )}
            </ChipRow>
            {sheet === 'replies' && (
                <SavedRepliesSheet
                    draft={composer.draft}
                    onClose={closeSheet}
                    onPick={(text) => {
                        closeSheet();
                        composer.insert(text);
                    }}
                />
            )}
            <ManualPicker
                visible={sheet === 'manuals'}
                onClose={closeSheet}
                onPick={(picked) => {
                    closeSheet();
                    setManual(picked);
                }}
            />
        </>
    );
}
