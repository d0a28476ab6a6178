import { registerDevice } from '@contract/push.contract';
import { useLinkTo } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact';
import { useEffect } from 'react';

import { host } from '../platform/host';
import { push } from '../platform/push';
import { callApi } from '../services/api.service';
import { deservesBanner, linkIn } from '../services/notifications.service';
import { closeLayers } from '../stores/layers.store';
import { useSessionStore } from '../stores/session.store';

const REGISTER_AGAIN_MS = 60 * 60_000;

/** A query, so that a failure is tried again on reconnecting and on returning to the app. */
function useDeviceRegistration(): void {
    const session = useSessionStore((state) => state.session);
    const { data: registeredToken, refetch } = useQuery({
        queryKey: [session?.user.id, 'push-token'],
        async queryFn() {
            const body = await push.registration();
            if (body) await callApi(registerDevice, { body }, { token: session?.token });
            return body?.token ?? null;
        },
        enabled: session !== null,
        staleTime: REGISTER_AGAIN_MS,
        gcTime: 0,
        meta: { keep: 'never' }
    });

    // Asking for the token also announces it, so only a different one is news.
    useEffect(
        () => push.watchToken((token) => void (registeredToken && token !== registeredToken && refetch())),
        [registeredToken, refetch]
    );
}

/** Registers this phone, decides on banners while the app is open, and opens what a tap asks for. */
export function usePushes(onNews: (link: string) => void): void {
    const linkTo = useLinkTo();
    useDeviceRegistration();

    useEffect(
        () =>
            push.watchArrivals((data) => {
                const link = linkIn(data);
                if (link) onNews(link);
                return link !== undefined && deservesBanner(link);
            }),
        [onNews]
    );

    useEffect(
        () =>
            push.watchTaps((data) => {
                const link = linkIn(data);
                if (!link) return;
                onNews(link);
                closeLayers();
                linkTo(`/${compact([host.linkBase, link]).join('/')}`);
            }),
        [onNews, linkTo]
    );
}
