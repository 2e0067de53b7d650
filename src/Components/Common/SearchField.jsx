import { TextField } from './TextField';

export function SearchField({ label, ...props }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      {...props}
    />
  );
}
