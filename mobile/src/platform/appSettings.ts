import { openSettings } from 'expo-linking';

export const openAppSettings: (() => void) | undefined = () => void openSettings();
