import { useIsFocused } from '@react-navigation/native';
import { BRAND_COLORS } from '@secantly/domain/design/palettes.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SubmitButton } from '@/Components/Common/SubmitButton';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { EmailField, PasswordField } from '@/Components/Account/AccountFields';
import { ProviderSignInButton } from '@/Components/Account/ProviderSignInButton';
import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Logo } from '@/Components/Common/Logo';
import { Notice } from '@/Components/Common/Notice';
import { Column, Row } from '@/Components/Common/Stack';
import { JoinLinkNotice } from '@/Components/StudentWork/JoinLinkNotice';
import { useSignIn } from '@/hooks/useAuth';
import { useSession } from '@/hooks/useSession';
import { CONTENT_COLUMN, RADII, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { setRequestError } from '@/utils/formRules';

function BrandHeader() {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const brand = (
    <>
      <Logo />
      <AppText variant="display" allowFontScaling={false} style={styles.brandText}>
        Secantly
      </AppText>
    </>
  );
  return (
    <LinearGradient
      colors={[BRAND_COLORS.gradientStart, BRAND_COLORS.gradientEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.header, { paddingTop: insets.top + SPACING.xl }]}
    >
      {isShortWindow ? (
        <Row style={styles.column}>{brand}</Row>
      ) : (
        <Column gap="xs" style={styles.column}>
          {brand}
          <AppText variant="lead" style={styles.brandText}>
            {'Find out why you got it wrong.\nThen master it.'}
          </AppText>
        </Column>
      )}
    </LinearGradient>
  );
}

export function SignInScreen({ navigation }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasSessionExpired = useSession((state) => state.hasExpired);
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submitForm = form.handleSubmit((credentials) =>
    signIn.mutate(credentials, { onError: (error) => setRequestError(form, error) }),
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <BrandHeader />
        <View
          style={[
            styles.form,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          <Column gap="lg" style={styles.column}>
            <AppText variant="title" role="heading">
              Sign in
            </AppText>
            <JoinLinkNotice />
            {hasSessionExpired && (
              <Notice tone="info">
                You’ve been signed out. Sign in again to carry on: your work is saved.
              </Notice>
            )}
            <EmailField
              form={form}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField form={form} returnKeyType="go" onSubmitEditing={submitForm} />
            <Button
              label="Forgot your password?"
              variant="link"
              style={styles.forgotLink}
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
            />
            <SubmitButton
              form={form}
              label="Sign in"
              isLoading={signIn.isPending}
              onPress={submitForm}
            />
            <ProviderSignInButton />
            <Button
              label="Create an account"
              variant="secondary"
              onPress={() => navigation.navigate('SignUp')}
            />
            <AppText variant="secondary" color="textMuted" isCentered>
              IB Analysis & Approaches · AP Calculus BC
            </AppText>
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { flexGrow: 1 },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.xxl },
  header: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: RADII.sheet + SPACING.xxl },
  forgotLink: { maxWidth: '100%', alignSelf: 'flex-end', marginVertical: -SPACING.md },
  brandText: { color: BRAND_COLORS.foreground },
  form: {
    marginTop: -RADII.sheet,
    paddingTop: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
