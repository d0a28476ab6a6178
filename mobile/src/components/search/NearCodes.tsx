import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { scanner } from '../../i18n/scanner';
import { search } from '../../i18n/search';
import type { NearMatches } from '../../services/search/scans.service';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Column } from '../Stack';
import { FoundPartCard } from './FoundPartCard';

export interface NearCodesProps extends NearMatches {
    code: string;
    onOpen(): void;
}

/** What a code that is no part's may stand for: a model, or a number that is nearly the same. */
export function NearCodes({ code, models, parts, onOpen }: NearCodesProps): ReactElement {
    const navigation = useNavigation();
    function open(screen: 'Model' | 'Part', id: string): void {
        onOpen();
        navigation.navigate(screen, { id });
    }
    return (
        <Column>
            <AppText ink="quiet">{scanner.nearHint}</AppText>
            {models.length > 0 && (
                <Card flush>
                    {models.map(({ id, name, manufacturer }) => (
                        <ListRow
                            key={id}
                            icon="build-outline"
                            title={name}
                            detail={search.related.model(manufacturer.name)}
                            onPress={() => open('Model', id)}
                        />
                    ))}
                </Card>
            )}
            {parts.map((part) => (
                <FoundPartCard key={part.id} part={part} query={code} onPress={({ id }) => open('Part', id)} />
            ))}
        </Column>
    );
}
