import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Scanner } from '../../hooks/search/useScanner';
import { useSignInGate } from '../../hooks/useSignInGate';
import { scanner as copy } from '../../i18n/scanner';
import { Chip } from '../Chip';
import { ContextBar } from '../ContextBar';
import { ListPicker } from '../lists/ListPicker';
import { Row } from '../Stack';

/** Chooses a list that every scan is added to, so that the Scanner stays open while a van is restocked. */
export function ScanIntoList({ scanner: { list, setList } }: { scanner: Scanner }): ReactElement {
    const whenSignedIn = useSignInGate();
    const isFocused = useIsFocused();
    const [isPicking, setIsPicking] = useState(false);
    const pick = (): void => whenSignedIn(() => setIsPicking(true));
    return (
        <>
            {list ? (
                <ContextBar
                    icon="list"
                    title={copy.addingTo(list.name)}
                    detail={copy.addingHint}
                    label={copy.changeList(list.name)}
                    clear={{ label: copy.stopAdding, onPress: () => setList(undefined) }}
                    onPress={pick}
                />
            ) : (
                <Row>
                    <Chip icon="list" text={copy.addScans} onPress={pick} />
                </Row>
            )}
            {isPicking && isFocused && (
                <ListPicker
                    onPick={(picked) => {
                        setList(picked);
                        setIsPicking(false);
                    }}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </>
    );
}
