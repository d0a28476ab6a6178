import type { ReactElement } from 'react';

import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { Bone } from '../../components/Skeleton';
import { Reader } from '../../components/viewer/Reader';
import { useOpenManual } from '../../hooks/viewer/useOpenManual';
import { useStartingPoint } from '../../hooks/viewer/useStartingPoint';
import { viewer } from '../../i18n/viewer';
import type { ScreenProps } from '../../navigation/params';

export function ManualScreen({ route }: ScreenProps<'Manual'>): ReactElement {
    const read = useOpenManual(route.params);
    const found = useStartingPoint(read.data, route.params);
    if (read.data && found) return <Reader key={found.key} opened={read.data} start={found.start} />;
    const skeleton = <Bone height={460} />;
    return (
        <Screen title={viewer.title} scroll>
            <ReadView read={read} skeleton={skeleton}>
                {() => skeleton}
            </ReadView>
        </Screen>
    );
}
