import type { Manual } from '@contract/manuals.contract';
import type { PartSummary } from '@contract/parts.contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentPart } from '../../hooks/catalogue/useCurrentPart';
import { drawingsCopy } from '../../i18n/drawings';
import type { PagePart } from '../../utils/pageParts';
import { Button } from '../Button';
import { Card } from '../Card';
import { AskInChatButton } from '../chat/AskInChatButton';
import { AddToListButton } from '../lists/AddToListButton';
import { ListedInstead } from '../machines/ListedInstead';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { PagePartLine } from './PagePartLine';

interface PartActionsProps {
    part: PartSummary;
    place: number;
    onOpen(id: string): void;
}

function PartActions({ part, place, onOpen }: PartActionsProps): ReactElement {
    const { active } = useCurrentPart(part);
    return (
        <>
            <ListedInstead part={part} onPick={({ id }) => onOpen(id)} />
            <Row wrap>
                {active && <AddToListButton part={part} place={place} look="secondary" style={styles.action} />}
                <Button title={drawingsCopy.viewPart} onPress={() => onOpen(part.id)} style={styles.action} />
            </Row>
        </>
    );
}

function titleOf([first, ...others]: PagePart[]): string {
    if (others.length === 0) return drawingsCopy.onePart;
    if (others.some(({ key }) => key !== first?.key)) return drawingsCopy.whichItem;
    return first?.row ? drawingsCopy.partsOfItem(first.row.label) : drawingsCopy.sameNumber;
}

export interface PartSheetProps {
    manual: Manual;
    entries: PagePart[];
    onClose(): void;
}

/** The parts that a tap on the page may mean: those of a printed number or a callout, and any that have replaced them. */
export function PartSheet({ manual, entries, onClose }: PartSheetProps): ReactElement {
    const navigation = useNavigation();
    // Adding to a list may go by way of sign-in, and the sheet is here again afterwards.
    const isFocused = useIsFocused();

    function openPart(id: string): void {
        onClose();
        navigation.navigate('Part', { id });
    }

    function actionsOf({ part, row }: PagePart, place: number): ReactElement | undefined {
        if (part) return <PartActions part={part} place={place} onOpen={openPart} />;
        if (!row) return undefined;
        const question = drawingsCopy.question(row.printedNumber, row.description);
        return <AskInChatButton subject={{ manual, page: row.page, question }} />;
    }

    return (
        <Sheet visible={isFocused} title={titleOf(entries)} onClose={onClose}>
            {entries.map((entry, index) => (
                <Card key={index}>
                    <Column gap="md">
                        <PagePartLine entry={entry} fit="brief" />
                        {actionsOf(entry, index)}
                    </Column>
                </Card>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
