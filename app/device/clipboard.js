import Clipboard from '@react-native-clipboard/clipboard';

/** Call `readText` only after a tap, because iOS asks the user before each read. */
export const clipboard = { readText: () => Clipboard.getString() };
