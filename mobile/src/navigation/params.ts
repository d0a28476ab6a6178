// The only file here that screens and hooks may import, so it imports nothing of the app's.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** `photo: 'plate'` attaches the photo that the Scanner has just read. */
export type PartsIdPrefill = Partial<Record<'manufacturer' | 'model' | 'serial' | 'description', string>> & {
    photo?: 'plate';
};

export type TabParams = Record<'Home' | 'Lists' | 'Manuals' | 'Chat', undefined>;

export type StackParams = {
    SignIn: undefined;
    Register: undefined;
    ResetPassword: undefined;
    Account: undefined;

    Manufacturers: undefined;
    Models: { manufacturerId: string };
    Model: { id: string };
    Part: { id: string };
    SavedModels: undefined;

    Ask: undefined;
    Conversation: { channelId: string };

    List: { id: string };

    Machines: undefined;
    Machine: { id: string };

    Storage: undefined;

    PartsId: PartsIdPrefill | undefined;
    PartsIdReceipt: { id: string };
    MyRequests: undefined;
    Request: { id: string };
    RequestQueue: undefined;
    RequestHandling: { id: string };

    Search: { q?: string; manufacturerId?: string } | undefined;
    Scanner: { recent?: 'open' } | undefined;
    ScanResults: { code: string };

    /** `id` is the spin set's. */
    Spin: { id: string; partNumber?: string };

    Manual: {
        id: string;
        page?: number;
        /** The SHA-256 of the revision that `page` is of. Left out, it is the latest. */
        revision?: string;
        /** The id of a part whose callouts to light on that page. */
        part?: string;
        find?: string;
        /** Which of the page's matches to select, from 0. */
        match?: number;
    };
};

export type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends RootParams {}
    }
}
