// On Android, Expo Router imports @expo/ui for native toolbars, which the app does not use.
// Loading it takes seconds per test file.
export const fillMaxHeight = () => ({});
