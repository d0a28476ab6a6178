import type { ManualLink } from '@contract/manuals.contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { viewer } from '../../i18n/viewer';
import { Button } from '../Button';
import { Card } from '../Card';
import { PartLine } from '../catalogue/PartCard';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';
import { Tag } from '../Tag';

/** The parts that a number on the page stands for: its own, and any that have replaced it. */
export function PartSheet({ link, onClose }: { link: ManualLink; onClose(): void }): ReactElement {
    const navigation = useNavigation();

    function openPart(id: string): void {
        onClose();
        navigation.navigate('Part', { id });
    }

    return (
        <Sheet visible title={viewer.partsOnPage(link.parts.length)} onClose={onClose}>
            {link.parts.map(({ part, replaces }) => (
                <Card key={part.id}>
                    <Column gap="md">
                        <PartLine part={part}>
                            {replaces && <Tag icon="swap-horizontal" tone="info" text={viewer.replaces(replaces)} />}
                        </PartLine>
                        <Button title={viewer.viewPart} onPress={() => openPart(part.id)} />
                    </Column>
                </Card>
            ))}
        </Sheet>
    );
}
