import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { ModelParts } from '../../components/catalogue/ModelParts';
import { AskInChatButton } from '../../components/chat/AskInChatButton';
import { MachineBar } from '../../components/machines/MachineBar';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { useModel } from '../../hooks/catalogue/useModel';
import { catalogue } from '../../i18n/catalogue';
import type { ScreenProps } from '../../navigation/params';

export function ModelScreen({ route }: ScreenProps<'Model'>): ReactElement {
    const { summary, read } = useModel(route.params.id);
    const subtitle = compact([summary?.manufacturer.name, summary?.code && catalogue.code(summary.code)]).join(' · ');
    return (
        <Screen
            title={summary?.name ?? catalogue.model}
            subtitle={subtitle}
            read={read}
            actions={summary && <AskInChatButton compact subject={{ model: summary }} />}
        >
            {summary && <MachineBar inset offer={summary} />}
            <ReadView read={{ ...read, data: read.data || read.status === 'loading' ? summary : undefined }}>
                {(model) => <ModelParts key={model.id} model={model} read={read} />}
            </ReadView>
        </Screen>
    );
}
