import * as ScreenOrientation from 'expo-screen-orientation';

export const host = {
    /** The phone scales text by itself. */
    textScale: 1,
    canPullToRefresh: true,
    /** Whether FlashList stays put as rows are added above. In a browser it loses its place if they are tall. */
    keepsListPlace: true,
    /** Props that make a `Pressable` report a touch the moment it lands. */
    pressAtOnce: {},
    /** Props that keep a keyboard's focus out of a covered `View`. */
    outOfReach: {},
    /** What comes before a screen's path in a link. */
    linkBase: undefined as string | undefined,
    /** Only browsers tell an app that the user has asked to save data. */
    savesData: (): boolean => false,
    /** Only a browser has a tab. */
    showTabIcon: (_url: string): void => undefined,
    prepare(): void {
        void ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.PORTRAIT_UP).catch(() => undefined);
    }
};
