import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { EditProfileScreen } from '../account/EditProfileScreen';
import { ManagePlanScreen } from '../account/ManagePlanScreen';
import { PaywallScreen } from '../account/PaywallScreen';
import { Stack, TASK_OPTIONS } from './navigators';

/** The screens that Profile leads to, for every role's stack. */
export function renderAccountScreens() {
  return (
    <>
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ManagePlan" component={ManagePlanScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={TASK_OPTIONS} />
    </>
  );
}
