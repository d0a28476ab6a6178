import { useListsNeedAttention, useListSync } from '../hooks/lists/useLists';
import { lists } from '../i18n/lists';
import { ListScreen } from '../screens/lists/ListScreen';
import { MyListsScreen } from '../screens/lists/MyListsScreen';
import type { FeatureWithTab } from './feature';

const forAccounts = { access: 'account', signInHint: lists.signInHint } as const;

export const listsFeature: FeatureWithTab = {
    screens: { List: { component: ListScreen, path: 'lists/:id', title: lists.list, ...forAccounts } },
    tab: { component: MyListsScreen, useNeedsAttention: useListsNeedAttention, ...forAccounts },
    useBackgroundWork: useListSync
};
