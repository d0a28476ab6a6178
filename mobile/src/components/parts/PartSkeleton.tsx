import type { ReactElement } from 'react';

import { common } from '../../i18n/common';
import { Bone } from '../Skeleton';
import { Column } from '../Stack';

/** The details that follow a part's stock or, when `whole`, its picture, number and stock too. */
export function PartSkeleton({ whole }: { whole?: boolean }): ReactElement {
    return (
        <Column gap="md" role="progressbar" aria-label={common.loading}>
            {whole && (
                <>
                    <Bone height={216} />
                    <Bone width="50%" height={28} />
                    <Bone width="80%" />
                    <Bone height={68} />
                </>
            )}
            <Bone width="40%" height={20} />
            <Bone height={120} />
        </Column>
    );
}
