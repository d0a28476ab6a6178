import type { ReactElement } from 'react';

import type { ComposerState } from '../../hooks/chat/useComposer';
import type { ChatRow } from '../../hooks/chat/useConversation';
import { chat } from '../../i18n/chat';
import { Chip, ChipRow } from '../Chip';
import { SharePartChip } from './SharePartChip';

function suggestionsAfter(row: ChatRow | undefined): string[] {
    const { opening, answered, part, photo, equipment } = chat.suggestions;
    if (row?.type !== 'message') return opening;
    const { content, isOurs } = row;
    if (content.part) return part;
    if (!isOurs) return answered;
    if (content.photo || content.imageUrl) return photo;
    return content.model || content.manual ? equipment : [];
}

/** What a customer is likely to say next. A tap puts it in the composer, to be added to or sent. */
export function SuggestionChips({
    composer,
    lastRow
}: {
    composer: ComposerState;
    lastRow: ChatRow | undefined;
}): ReactElement {
    const suggestions = composer.draft === '' ? suggestionsAfter(lastRow) : [];
    return (
        <ChipRow>
            <SharePartChip composer={composer} />
            {suggestions.map((text) => (
                <Chip key={text} text={text} onPress={() => composer.insert(text)} />
            ))}
        </ChipRow>
    );
}
