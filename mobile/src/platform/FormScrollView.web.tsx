// A browser keeps the focused field in view by itself. The phone's version would set up its animations for nothing.
export { ScrollView as FormScrollView } from 'react-native';
