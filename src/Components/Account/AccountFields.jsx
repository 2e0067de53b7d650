import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@secantly/domain/rules/accountLimits.js';

import { FormField } from '@/Components/Common/FormField';
import {
  EMAIL_RULES,
  NEW_PASSWORD_RULES,
  requireText,
  SIGN_IN_CODE_RULES,
} from '@/utils/formRules';

export const NAME_HINTS = {
  student: 'Students at your school see this on the leaderboard. A nickname is fine.',
  teacher: 'Your students see this.',
  parent: 'Your child sees this when you link to them.',
};

export function DisplayNameField(props) {
  return (
    <FormField
      name="displayName"
      label="Display name"
      icon="person-outline"
      rules={requireText('Enter a name.')}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="nickname"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="E-mail"
      icon="mail-outline"
      rules={EMAIL_RULES}
      maxLength={MAX_EMAIL_LENGTH}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }) {
  return (
    <FormField
      name="password"
      label="Password"
      icon="lock-closed-outline"
      isSecret
      rules={isNew ? NEW_PASSWORD_RULES : { required: 'Enter your password.' }}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      maxLength={MAX_PASSWORD_LENGTH}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function SignInCodeField(props) {
  return (
    <FormField
      name="signInCode"
      label="Code"
      icon="key-outline"
      rules={SIGN_IN_CODE_RULES}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
