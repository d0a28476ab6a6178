import type { IconName } from '../components/Icon';
import { useRequestsNeedAttention } from '../hooks/requests/useUnsentRequests';
import { HomeScreen } from '../screens/home/HomeScreen';
import { accountsFeature } from './accounts.feature';
import { catalogueFeature } from './catalogue.feature';
import { chatFeature } from './chat.feature';
import type { StackScreen, TabScreen } from './feature';
import { listsFeature } from './lists.feature';
import { machinesFeature } from './machines.feature';
import { manualsFeature } from './manuals.feature';
import type { StackParams, TabParams } from './params';
import { requestsFeature } from './requests.feature';
import { searchFeature } from './search.feature';
import { spinsFeature } from './spins.feature';
import { viewerFeature } from './viewer.feature';

export const features = [
    accountsFeature,
    catalogueFeature,
    chatFeature,
    listsFeature,
    machinesFeature,
    manualsFeature,
    requestsFeature,
    searchFeature,
    spinsFeature,
    viewerFeature
];

type Name = keyof StackParams;

export const stackScreens = features.flatMap(({ screens }) => Object.entries(screens) as [Name, StackScreen<Name>][]);

interface Tab {
    name: keyof TabParams;
    path: string;
    icon: IconName;
    screen: TabScreen;
}

export const tabs: Tab[] = [
    {
        name: 'Home',
        path: '',
        icon: 'home-outline',
        screen: { component: HomeScreen, useNeedsAttention: useRequestsNeedAttention }
    },
    { name: 'Lists', path: 'lists', icon: 'list-outline', screen: listsFeature.tab },
    { name: 'Manuals', path: 'manuals', icon: 'book-outline', screen: manualsFeature.tab },
    { name: 'Chat', path: 'chat', icon: 'chatbubbles-outline', screen: chatFeature.tab }
];
