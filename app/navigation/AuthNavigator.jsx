import { ForgotPasswordScreen } from '../auth/ForgotPasswordScreen';
import { LinkProviderScreen } from '../auth/LinkProviderScreen';
import { SignInCodeScreen } from '../auth/SignInCodeScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { SignUpScreen } from '../auth/SignUpScreen';
import { SCREEN_OPTIONS, Stack } from './navigators';

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="LinkProvider" component={LinkProviderScreen} />
    </Stack.Navigator>
  );
}
