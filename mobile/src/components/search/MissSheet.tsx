import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Scanner } from '../../hooks/search/useScanner';
import { plates } from '../../i18n/plates';
import { scanner as copy } from '../../i18n/scanner';
import { readableCode } from '../../utils/readableCode';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconDisc } from '../Icon';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { NearCodes } from './NearCodes';

/** Says why a code opened nothing, and what to do about it. */
export function MissSheet({ scanner: { miss, closeMiss, retry } }: { scanner: Scanner }): ReactElement | null {
    const navigation = useNavigation();
    if (!miss) return null;
    const code = readableCode(miss.code);
    const isUnknown = miss.reason === 'notFound';

    function askForPartsId(): void {
        closeMiss();
        navigation.navigate('PartsId', { description: copy.partsIdDescription(code) });
    }

    return (
        <Sheet visible title={isUnknown && miss.near ? copy.near : copy[miss.reason]} onClose={closeMiss}>
            <Card>
                <Row gap="md">
                    <IconDisc name={isUnknown ? 'barcode-outline' : 'cloud-offline-outline'} tone="warning" />
                    <Column grow>
                        <AppText variant="strong" tabular selectable numberOfLines={4}>
                            {code}
                        </AppText>
                    </Column>
                </Row>
            </Card>
            {miss.near && <NearCodes code={code} {...miss.near} onOpen={closeMiss} />}
            <AppText ink="quiet">{isUnknown ? copy.notFoundHint : copy.uncheckedHint}</AppText>
            {isUnknown ? (
                <Column>
                    <Button title={copy.partsId} icon="camera-outline" onPress={askForPartsId} />
                    <Button title={copy.retry} look="secondary" icon="scan-outline" onPress={retry} />
                </Column>
            ) : (
                <Button title={copy.scanAnother} icon="scan-outline" onPress={closeMiss} />
            )}
            {miss.readText && (
                <Button
                    title={plates.readInstead}
                    look="plain"
                    icon="text-outline"
                    onPress={() => {
                        closeMiss();
                        miss.readText?.();
                    }}
                />
            )}
        </Sheet>
    );
}
