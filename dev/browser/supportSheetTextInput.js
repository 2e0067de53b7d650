import { TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web has only its older name.
TextInput.State.currentlyFocusedInput ??= () => TextInput.State.currentlyFocusedField();

// In a browser, it also passes its input to a helper that expects a scroll view. The helper returns
// the input, which is right, and this does not happen on a phone, so only this one warning is dropped.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== 'could not find scrollable ref!') logWarning(message, ...details);
};
