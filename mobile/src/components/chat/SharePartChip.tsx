import { type ReactElement, useState } from 'react';

import { attachmentOf } from '../../hooks/chat/useAskInChat';
import type { ComposerState } from '../../hooks/chat/useComposer';
import { chat } from '../../i18n/chat';
import { Chip } from '../Chip';
import { PartPicker } from '../search/PartPicker';

export function SharePartChip({ composer }: { composer: ComposerState }): ReactElement {
    const [isPicking, setIsPicking] = useState(false);
    return (
        <>
            <Chip icon="cube-outline" text={chat.sharePart} onPress={() => setIsPicking(true)} />
            <PartPicker
                visible={isPicking}
                onClose={() => setIsPicking(false)}
                onPick={(part) => composer.attach(attachmentOf({ part }))}
            />
        </>
    );
}
