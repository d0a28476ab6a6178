import type { Endpoint, InputOf, ResponseOf } from '@contract/endpoint';

import { API_URL } from '../config/server';
import { useConnectionStore } from '../stores/connection.store';
import { currentSession } from '../stores/session.store';
import { RequestFailure, sendRequest, type SendOptions } from './apiClient';
import { keepAnswer } from './catalogue/copy.service';
import { recheckConnection } from './connection.service';
import { expireSession } from './session.service';

/** Calls the API as whoever is signed in, or as the holder of `options.token`. Throws a `RequestFailure`. */
export async function callApi<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    { token = currentSession()?.token, ...options }: SendOptions = {}
): Promise<ResponseOf<E>> {
    const askedAt = Date.now();
    try {
        const response = await sendRequest(API_URL, endpoint, input, { ...options, token });
        if (!useConnectionStore.getState().isOnline) recheckConnection();
        keepAnswer(response, askedAt);
        return response;
    } catch (error) {
        if (error instanceof RequestFailure && !options.signal?.aborted) {
            if (error.isTransient) recheckConnection();
            if (error.code === 'signed_out' && token) await expireSession(token);
        }
        throw error;
    }
}
