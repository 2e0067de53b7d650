import { useFormState } from 'react-hook-form';

import { Button } from './Button';
import { Notice } from './Notice';

/** A form's main `Button`, below the error that belongs to none of its fields. */
export function SubmitButton({ form, ...props }) {
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <Notice tone="danger">{errors.root?.message}</Notice>
      <Button {...props} />
    </>
  );
}
