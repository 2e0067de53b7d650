import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A `TextField` bound to the field `name` of a react-hook-form `form`. */
export function FormField({ form, name, rules, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
