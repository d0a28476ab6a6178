import type { ReactElement } from 'react';

import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { Bone } from '../../components/Skeleton';
import { Reader } from '../../components/viewer/Reader';
import { useOpenManual } from '../../hooks/viewer/useOpenManual';
import { viewer } from '../../i18n/viewer';
import type { ScreenProps } from '../../navigation/params';

export function ManualScreen({ route }: ScreenProps<'Manual'>): ReactElement {
    const { id, page, find } = route.params;
    const read = useOpenManual(id);
    if (read.data) return <Reader key={[id, page, find].join()} opened={read.data} page={page} find={find} />;
    return (
        <Screen title={viewer.title} scroll>
            <ReadView read={read} skeleton={<Bone height={460} />}>
                {() => null}
            </ReadView>
        </Screen>
    );
}
