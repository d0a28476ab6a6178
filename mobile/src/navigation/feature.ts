import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ScreenRules } from '../components/ScreenGuard';
import type { ScreenProps, StackParams } from './params';

export interface StackScreen<Name extends keyof StackParams> extends ScreenRules {
    component: ComponentType<ScreenProps<Name>>;
    /** Its deep link, such as `parts/:id`. Other params go in the query string, so keep them to short strings. */
    path: string;
    /** Turns a link's text into a param that is not text. */
    parse?: Record<string, (value: string) => unknown>;
    options?: NativeStackNavigationOptions;
}

export interface TabScreen extends Omit<ScreenRules, 'title'> {
    component: ComponentType;
    useBadge?(): number;
    /** Whether a write that is settled from this tab has been refused. */
    useNeedsAttention?(): boolean;
}

/** What one subject adds to the app. */
export interface Feature {
    screens: { [Name in keyof StackParams]?: StackScreen<Name> };
    /** Runs for as long as the app does, whatever is on screen. It may navigate. */
    useBackgroundWork?(): void;
}

export interface FeatureWithTab extends Feature {
    tab: TabScreen;
}
