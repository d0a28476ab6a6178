import type { FoundModel } from '@contract/catalogue.contract';
import { type Machine, MAX_SERIAL_LENGTH } from '@contract/machines.contract';
import type { FoundPart } from '@contract/search.contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';

import { usePlateFindings } from '../../hooks/plates/usePlateFindings';
import type { PlateScan } from '../../hooks/plates/usePlateScan';
import { common } from '../../i18n/common';
import { plates as copy } from '../../i18n/plates';
import { scanner } from '../../i18n/scanner';
import { machineOf } from '../../services/machines/machines.service';
import { takeInHand } from '../../stores/machines.store';
import { usePlatePhoto } from '../../stores/plateReader.store';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { PartCard } from '../catalogue/PartCard';
import { ListRow } from '../ListRow';
import { MachineRow } from '../machines/MachineRow';
import { Section } from '../Section';
import { SkeletonCards } from '../Skeleton';
import { TextField } from '../TextField';

const FIELDS = ['manufacturer', 'model', 'serial', 'partNumber'] as const;

export interface PlateFindingsProps {
    scan: PlateScan;
    photo: ReactNode;
    onPart(part: FoundPart): void;
    /** For a picture that holds only a barcode. */
    onCode(code: string): void;
    onRetry(): void;
    onClose(): void;
}

/** The best few matches to confirm, above what was read, which can be corrected. */
export function PlateFindings({ scan, photo, onPart, onCode, onRetry, onClose }: PlateFindingsProps): ReactElement {
    const navigation = useNavigation();
    const { fields, correct, state, hasMatch, machines, models, parts, sure } = usePlateFindings(scan.reading);
    const equipment = {
        manufacturer: fields.manufacturer.trim(),
        model: fields.model.trim(),
        serial: fields.serial.trim()
    };
    const isMiss = !hasMatch && (scan.reading !== undefined || fields.model + fields.partNumber !== '');
    const isPhotoAtFault = scan.failure === 'noText' || scan.failure === 'notPicture';

    function openMachine(machine: Machine): void {
        onClose();
        takeInHand(machine);
        navigation.navigate('Machine', { id: machine.id });
    }

    function openModel(model: FoundModel): void {
        onClose();
        takeInHand(machineOf(model, equipment.serial));
        navigation.navigate('Model', { id: model.id });
    }

    function openPart(part: FoundPart): void {
        onClose();
        onPart(part);
    }

    function askForPartsId(): void {
        usePlatePhoto.setState({ uri: scan.failure === 'notPicture' ? undefined : scan.photoUri });
        onClose();
        const description = fields.partNumber && scanner.partsIdDescription(fields.partNumber);
        navigation.navigate('PartsId', { ...equipment, description, photo: 'plate' });
    }

    function takeUnlisted(): void {
        onClose();
        takeInHand({ ...equipment, modelId: null });
    }

    const goStraightOn = useEffectEvent(() => {
        if (!sure) return;
        if ('machine' in sure) return openMachine(sure.machine);
        if ('part' in sure) return openPart(sure.part);
        onClose();
        onCode(sure.barcode);
    });
    const isSure = sure !== undefined;
    useEffect(() => goStraightOn(), [isSure]);

    return (
        <>
            {scan.failure && !hasMatch && (
                <Callout tone="warning" message={copy.failures[scan.failure]}>
                    <Button
                        title={isPhotoAtFault ? copy.retake : common.retry}
                        onPress={isPhotoAtFault ? onClose : onRetry}
                    />
                </Callout>
            )}
            {machines.length > 0 && (
                <Section title={copy.whichMachine}>
                    <Card flush>
                        {machines.map((machine) => (
                            <MachineRow key={machine.id} machine={machine} onPress={() => openMachine(machine)} />
                        ))}
                    </Card>
                </Section>
            )}
            {models.length > 0 && (
                <Section title={copy.whichModel(models.length)}>
                    <Card flush>
                        {models.map((model) => (
                            <ListRow
                                key={model.id}
                                icon={model.match === 'exact' ? 'checkmark-circle' : 'help-circle-outline'}
                                tone={model.match === 'exact' ? 'success' : 'warning'}
                                title={model.name}
                                detail={copy.likeness(model)}
                                onPress={() => openModel(model)}
                            />
                        ))}
                    </Card>
                    {models.length > 1 && (
                        <AppText variant="small" ink="quiet">
                            {copy.checkClosely}
                        </AppText>
                    )}
                </Section>
            )}
            {parts.length > 0 && (
                <Section title={copy.whichPart(parts.length)}>
                    {parts.map((part) => (
                        <PartCard key={part.id} part={part} onPress={() => openPart(part)} />
                    ))}
                </Section>
            )}
            {isMiss && state === 'looking' && <SkeletonCards count={1} />}
            {isMiss && state !== 'looking' && (
                <Callout
                    tone="warning"
                    icon="search-outline"
                    message={state === 'checked' ? copy.noMatch : copy.unchecked}
                >
                    <Button title={copy.partsId} icon="camera-outline" onPress={askForPartsId} />
                </Callout>
            )}
            <Section title={scan.reading ? copy.whatWasRead : copy.typeInstead}>
                {FIELDS.map((field) => (
                    <TextField
                        key={field}
                        label={copy.fields[field]}
                        value={fields[field]}
                        onChangeText={(value) => correct(field, value)}
                        maxLength={MAX_SERIAL_LENGTH}
                        autoCapitalize={field === 'manufacturer' ? 'words' : 'characters'}
                        autoCorrect={false}
                        spellCheck={false}
                    />
                ))}
            </Section>
            {scan.failure !== 'notPicture' && photo}
            {!isMiss && <Button look="secondary" icon="camera-outline" title={copy.partsId} onPress={askForPartsId} />}
            {equipment.manufacturer !== '' && equipment.model !== '' && models[0]?.match !== 'exact' && (
                <Button look="plain" title={copy.takeUnlisted} onPress={takeUnlisted} />
            )}
        </>
    );
}
