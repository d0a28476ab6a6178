import { getSpinSet } from '@contract/spins.contract';
import type { ReactElement } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { SpinViewer } from '../../components/spins/SpinViewer';
import { useRead } from '../../hooks/useRead';
import { spins } from '../../i18n/spins';
import type { ScreenProps } from '../../navigation/params';

export function SpinScreen({ route: { params } }: ScreenProps<'Spin'>): ReactElement {
    const read = useRead(getSpinSet, { params: { id: params.id } });
    return (
        <Screen wide title={spins.title} subtitle={params.partNumber}>
            <ReadView read={read} skeleton={<ProgressBar progress={0} label={spins.loading} />}>
                {(spinSet) => <SpinViewer key={spinSet.id} spinSet={spinSet} />}
            </ReadView>
        </Screen>
    );
}
