import times from 'lodash/times';

import { listsOptions } from '../src/services/lists/lists.service';
import { queryClient, restoreReads, saveReads } from '../src/services/queryCache.service';

const CROWD = 400;
const lists = [{ id: 'van', name: 'Van 1', items: times(2_000, (id) => ({ id, note: 'n'.repeat(1_000) })) }];

const heldLists = () => queryClient.getQueryData<typeof lists>(listsOptions().queryKey);
const othersHeld = () => queryClient.getQueriesData({ queryKey: ['public'] }).length;

jest.useFakeTimers();

beforeEach(async () => {
    await restoreReads();
    // The lists are the oldest read, no screen shows them, and they alone are over the budget.
    await queryClient.fetchQuery({ ...listsOptions(), queryFn: () => lists as any });
    await jest.advanceTimersByTimeAsync(1_000);
    times(CROWD, (id) => queryClient.setQueryData(['public', id], { text: 't'.repeat(1_000) }));
});

afterEach(() => queryClient.clear());

test('lists stay in memory when newer reads are dropped', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    expect(othersHeld()).toBeLessThan(CROWD);
    expect(heldLists()?.[0].items).toHaveLength(2_000);
});

test('lists are stored when newer reads do not fit, and again by an app that never opened them', async () => {
    for (let restart = 0; restart < 2; restart++) {
        await saveReads();
        queryClient.clear();
        await restoreReads();
        expect(othersHeld()).toBeLessThan(CROWD);
        expect(heldLists()?.[0].items).toHaveLength(2_000);
    }
});
