import type { ManualLink } from '@contract/manuals.contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { viewer } from '../../i18n/viewer';
import { Button } from '../Button';
import { Card } from '../Card';
import { PartLine } from '../catalogue/PartCard';
import { AddToListButton } from '../lists/AddToListButton';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';

/** The parts that a number on the page stands for: its own, and any that have replaced it. */
export function PartSheet({ link, onClose }: { link: ManualLink; onClose(): void }): ReactElement {
    const navigation = useNavigation();
    // Adding to a list may go by way of sign-in, and the sheet is here again afterwards.
    const isFocused = useIsFocused();

    function openPart(id: string): void {
        onClose();
        navigation.navigate('Part', { id });
    }

    return (
        <Sheet visible={isFocused} title={viewer.partsOnPage(link.parts.length)} onClose={onClose}>
            {link.parts.map(({ part, replaces }) => (
                <Card key={part.id}>
                    <Column gap="md">
                        <PartLine part={part}>
                            {replaces && <Tag icon="swap-horizontal" tone="info" text={viewer.replaces(replaces)} />}
                        </PartLine>
                        <Row wrap>
                            {part.active && <AddToListButton part={part} look="secondary" style={styles.action} />}
                            <Button title={viewer.viewPart} onPress={() => openPart(part.id)} style={styles.action} />
                        </Row>
                    </Column>
                </Card>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
