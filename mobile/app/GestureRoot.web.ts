// The stack has no gestures in a browser, and their library would add a megabyte to the script.
export { View as GestureRoot } from 'react-native';
