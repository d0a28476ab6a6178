// Scrolls the focused field clear of the keyboard.
export { KeyboardAwareScrollView as FormScrollView } from 'react-native-keyboard-controller';
