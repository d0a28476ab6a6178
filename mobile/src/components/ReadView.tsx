import type { ReactElement, ReactNode } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import type { Read } from '../hooks/useRead';
import { common } from '../i18n/common';
import { formatAge } from '../utils/format';
import { SkeletonCards } from './Skeleton';
import { StateMessage } from './StateMessage';
import { Tag } from './Tag';

export interface ReadViewProps<Data> {
    read: Read<Data>;
    skeleton?: ReactNode;
    children(data: Data): ReactNode;
}

/** A read's content, or why there is none. What is not on the device says so, and never poses as an empty list. */
export function ReadView<Data>({ read, skeleton = <SkeletonCards />, children }: ReadViewProps<Data>): ReactNode {
    if (read.data !== undefined) return children(read.data);
    if (read.status === 'loading') return skeleton;
    const retry = { title: common.retry, look: 'secondary', onPress: () => void read.refresh() } as const;
    return read.status === 'unavailable' ? (
        <StateMessage
            icon="cloud-offline-outline"
            tone="quiet"
            title={common.notOnDevice}
            hint={common.notOnDeviceHint}
            action={retry}
        />
    ) : (
        <StateMessage
            icon="alert-circle-outline"
            tone="danger"
            title={common.couldNotLoad}
            hint={read.error?.message}
            action={retry}
        />
    );
}

export type LabelledRead = Pick<Read<unknown>, 'isUnconfirmed' | 'fetchedAt'> &
    Partial<Pick<Read<unknown>, 'error' | 'isSearching'>>;

/** Why what is showing may not be the server's answer. */
export function OfflineLabel({ read }: { read: LabelledRead }): ReactElement | null {
    const isOnline = useIsOnline();
    if (!read.isUnconfirmed) return null;
    if (isOnline && read.error?.status)
        return <Tag icon="alert-circle-outline" tone="warning" text={common.serverFailedLabel} />;
    const text = read.fetchedAt ? common.offlineLabelFrom(formatAge(read.fetchedAt)) : common.offlineLabel;
    return <Tag icon="cloud-offline-outline" tone="warning" text={text} />;
}
