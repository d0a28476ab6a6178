import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountsParams } from './accounts.feature';
import type { CatalogueParams } from './catalogue.feature';
import type { ChatParams } from './chat.feature';
import type { ListsParams } from './lists.feature';
import type { MachinesParams } from './machines.feature';
import type { ManualsParams } from './manuals.feature';
import type { RequestsParams } from './requests.feature';
import type { SearchParams } from './search.feature';
import type { SpinsParams } from './spins.feature';
import type { ViewerParams } from './viewer.feature';

export type TabParams = Record<'Home' | 'Lists' | 'Manuals' | 'Chat', undefined>;

export type StackParams = AccountsParams &
    CatalogueParams &
    ChatParams &
    ListsParams &
    MachinesParams &
    ManualsParams &
    RequestsParams &
    SearchParams &
    SpinsParams &
    ViewerParams;

export type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends RootParams {}
    }
}
