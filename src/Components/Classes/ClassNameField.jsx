import { MAX_CLASS_NAME_LENGTH } from '@secantly/domain/rules/classLimits.js';

import { FormField } from '@/Components/Common/FormField';
import { requireText } from '@/utils/formRules';

export function ClassNameField(props) {
  return (
    <FormField
      name="name"
      label="Class name"
      placeholder="Year 12 Maths"
      rules={requireText('Give the class a name.')}
      maxLength={MAX_CLASS_NAME_LENGTH}
      autoCapitalize="words"
      returnKeyType="done"
      {...props}
    />
  );
}
