import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { ManualFind } from '../../hooks/viewer/useManualFind';
import { viewer } from '../../i18n/viewer';
import { AppText } from '../AppText';
import { FilterBox } from '../FilterBox';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

export function FindBox({ find }: { find: ManualFind }): ReactElement {
    return (
        <FilterBox label={viewer.findIn} value={find.query} onChangeText={find.type} autoFocus={!find.isPrefilled} />
    );
}

/** Where the search stands, with previous and next. */
export function FindSteps({ find: { result, step } }: { find: ManualFind }): ReactElement {
    const isFound = typeof result === 'object';

    function go(by: 1 | -1): void {
        Keyboard.dismiss();
        step(by);
    }

    return (
        <Row gap="none">
            <Column grow>
                <AppText role="status" variant={isFound ? 'label' : 'small'} ink={isFound ? 'text' : 'quiet'} tabular>
                    {isFound ? viewer.matchOf(result.position, result.count) : viewer.findStates[result]}
                </AppText>
            </Column>
            <IconButton icon="chevron-up" label={viewer.previousMatch} disabled={!isFound} onPress={() => go(-1)} />
            <IconButton icon="chevron-down" label={viewer.nextMatch} disabled={!isFound} onPress={() => go(1)} />
        </Row>
    );
}
