import { addSavedReply, type SavedReply } from '@contract/inbox.contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { confirmDeleteReply, saveReply, useSavedReplies } from '../../hooks/chat/useSavedReplies';
import { useContractForm } from '../../hooks/useContractForm';
import { common } from '../../i18n/common';
import { inbox } from '../../i18n/inbox';
import { askToConfirm } from '../../stores/overlays.store';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { CardList } from '../CardList';
import { FilterBox } from '../FilterBox';
import { IconButton } from '../IconButton';
import { ReadView } from '../ReadView';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { StateMessage } from '../StateMessage';
import { FormField } from '../TextField';

export interface SavedRepliesSheetProps {
    /** What is in the composer, offered as the text of a new reply. */
    draft: string;
    onPick(text: string): void;
    onClose(): void;
}

function NewReplySheet({ draft, onClose }: Omit<SavedRepliesSheetProps, 'onPick'>): ReactElement {
    const { control, form, submit, isSubmitting, failure } = useContractForm(
        addSavedReply.body,
        { title: '', text: draft },
        (reply) => saveReply(reply).then(onClose)
    );
    const { isDirty } = form.formState;
    async function leave(): Promise<void> {
        if (!isDirty || (await askToConfirm({ ...common.discardChanges, destructive: true }))) onClose();
    }
    return (
        <Sheet visible title={inbox.newReply} onClose={() => void leave()}>
            <FormField control={control} name="title" label={inbox.replyTitle} />
            <FormField control={control} name="text" label={inbox.replyText} multiline />
            <Callout message={failure} />
            <Button title={common.save} busy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}

function ReplyRow({ reply, onPick }: { reply: SavedReply; onPick(text: string): void }): ReactElement {
    return (
        <Row gap="xs">
            <Card style={styles.fill} onPress={() => onPick(reply.text)}>
                <AppText variant="strong">{reply.title}</AppText>
                <AppText variant="small" ink="quiet" numberOfLines={2}>
                    {reply.text}
                </AppText>
            </Card>
            <IconButton
                icon="trash-outline"
                label={inbox.deleteReply(reply.title)}
                onPress={() => void confirmDeleteReply(reply)}
            />
        </Row>
    );
}

export function SavedRepliesSheet({ draft, onPick, onClose }: SavedRepliesSheetProps): ReactElement {
    const [filter, setFilter] = useState('');
    const [isAdding, setIsAdding] = useState(false);
    const replies = useSavedReplies(filter);
    return (
        <Sheet visible tall title={inbox.savedReplies} onClose={onClose}>
            <Column style={styles.tools}>
                <FilterBox label={inbox.filterReplies} value={filter} onChangeText={setFilter} />
                <Button title={inbox.newReply} look="secondary" icon="add" onPress={() => setIsAdding(true)} />
            </Column>
            <ReadView read={replies}>
                {(items) => (
                    <CardList
                        data={items}
                        keyExtractor={({ id }) => id}
                        ListEmptyComponent={<StateMessage icon="flash-outline" {...inbox.noReplies} />}
                        renderItem={({ item }) => <ReplyRow reply={item} onPick={onPick} />}
                    />
                )}
            </ReadView>
            {isAdding && <NewReplySheet draft={draft} onClose={() => setIsAdding(false)} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    tools: { paddingHorizontal: space.md, paddingBottom: space.xs }
});
