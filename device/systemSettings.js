import { openSettings, openURL } from 'expo-linking';

/** This app's page in the system settings. */
export const openAppSettings = () => openSettings();

/** Rejects when no app on the phone handles the address. */
export const openOtherApp = (address) => openURL(address);
