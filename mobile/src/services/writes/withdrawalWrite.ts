import { withdrawWrite } from '@contract/common.contract';

import { writes } from '../../i18n/writes';
import { WITHDRAWAL, type Withdrawal, type WriteKind } from './write';
import type { WriteContext } from './writeContext';

export const withdrawalWrite: WriteKind<Withdrawal, WriteContext> = {
    name: WITHDRAWAL,
    laneOf: ({ writeId }) => writeId,
    describe: ({ subject }) => subject,
    async send({ payload }, { call, announce, queryClient, accountId }) {
        const { hadArrived } = await call(withdrawWrite, { body: { key: payload.writeId } });
        if (!hadArrived) return;
        announce(writes.hadArrived(payload.subject));
        void queryClient.invalidateQueries({ queryKey: [accountId] });
    }
};
