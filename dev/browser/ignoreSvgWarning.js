// react-native-svg's browser build passes `transform-origin` to React DOM under its CSS name. It draws
// correctly and does not happen on a phone, so only this one warning is dropped.
const logError = console.error;
console.error = (message, ...details) => {
  if (details[0] !== 'transform-origin') logError(message, ...details);
};
