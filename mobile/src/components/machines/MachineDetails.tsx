import type { Machine } from '@contract/machines.contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useAskInChat } from '../../hooks/chat/useAskInChat';
import { useOfflineProvision } from '../../hooks/machines/useMachineWork';
import { removeAfterAsking } from '../../hooks/machines/useMachines';
import { machines as copy } from '../../i18n/machines';
import { editMachine } from '../../services/machines/machines.service';
import { takeInHand } from '../../stores/machines.store';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { MachineForm } from './MachineForm';

/** One of My machines. Going on from here to its parts, to Parts ID or to chat makes it the machine in hand. */
export function MachineDetails({ machine }: { machine: Machine }): ReactElement {
    const navigation = useNavigation();
    const askInChat = useAskInChat();
    const { model, isSaved, manualsKept } = useOfflineProvision(machine.modelId);
    // Held as it was when the form opened, so that only what is typed counts as a change.
    const [edited, setEdited] = useState<Machine>();
    const { modelId } = machine;
    const takeAnd = (act: () => void) => (): void => {
        takeInHand(machine);
        act();
    };

    return (
        <>
            <Card flush>
                <ListRow icon="construct-outline" title={machine.model} detail={machine.manufacturer} />
                <ListRow icon="barcode-outline" title={machine.serial || copy.noSerial} detail={copy.serial} />
                {machine.note !== '' && <ListRow icon="create-outline" title={copy.note} detail={machine.note} />}
                {model && (
                    <ListRow
                        icon={isSaved ? 'checkmark-circle' : 'cloud-download-outline'}
                        tone={isSaved ? 'success' : 'quiet'}
                        title={copy.picturesKept(isSaved)}
                        detail={copy.manualsKept(manualsKept, model.manuals.length)}
                    />
                )}
            </Card>
            {modelId ? (
                <Button
                    title={copy.partsAndManuals}
                    icon="cog-outline"
                    onPress={takeAnd(() => navigation.navigate('Model', { id: modelId }))}
                />
            ) : (
                <Callout tone="info" icon="information-circle-outline" message={copy.unlisted} />
            )}
            <Card flush>
                <ListRow
                    icon="camera-outline"
                    title={copy.identifyPart}
                    onPress={takeAnd(() => navigation.navigate('PartsId'))}
                />
                {askInChat && model && (
                    <ListRow
                        icon="chatbubbles-outline"
                        title={copy.askInChat}
                        onPress={takeAnd(() => askInChat({ model }))}
                    />
                )}
                <ListRow icon="create-outline" title={copy.edit} onPress={() => setEdited(machine)} />
                <ListRow
                    icon="trash-outline"
                    tone="danger"
                    title={copy.remove}
                    onPress={() => void removeAfterAsking(machine, navigation.goBack)}
                />
            </Card>
            {edited && (
                <MachineForm
                    title={copy.edit}
                    machine={edited}
                    onSave={(details) => editMachine(edited, details)}
                    onClose={() => setEdited(undefined)}
                />
            )}
        </>
    );
}
