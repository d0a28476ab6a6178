import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { FoundPartList } from '../../components/search/FoundPartList';
import { NoParts } from '../../components/search/NoParts';
import { usePartsWithCode } from '../../hooks/search/useFoundParts';
import { useSearchHistory } from '../../hooks/search/useSearchHistory';
import { scanner } from '../../i18n/scanner';
import { search } from '../../i18n/search';
import type { ScreenProps } from '../../navigation/params';
import { readableCode } from '../../utils/readableCode';

export function ScanResultsScreen({ navigation, route }: ScreenProps<'ScanResults'>): ReactElement {
    const read = usePartsWithCode(route.params.code);
    const { openPart } = useSearchHistory();
    const code = readableCode(route.params.code);
    const askForPartsId = (): void => navigation.navigate('PartsId', { description: scanner.partsIdDescription(code) });
    const empty = (
        <NoParts query={code} isPartial={read.isPartial}>
            <Button title={search.askToIdentify} icon="camera-outline" onPress={askForPartsId} />
        </NoParts>
    );
    return (
        <Screen title={scanner.matches} subtitle={code} read={read}>
            <FoundPartList read={read} query={code} empty={empty} onPress={openPart} />
        </Screen>
    );
}
