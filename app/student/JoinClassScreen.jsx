import { MAX_DISPLAY_NAME_LENGTH } from '@secantly/domain/rules/accountLimits.js';
import { JOIN_CODE_LENGTH } from '@secantly/domain/rules/classLimits.js';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { FormField } from '@/Components/Common/FormField';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { useJoinClass } from '@/hooks/useJoinedClasses';
import { useCurrentUser } from '@/hooks/useSession';
import { FONTS } from '@/theme/typography';
import { requireText, setRequestError } from '@/utils/formRules';
import { showSuccessToast } from '@/utils/showToast';

/** Leaves room for spaces and hyphens in a pasted code. */
const MAX_CODE_TEXT_LENGTH = 2 * JOIN_CODE_LENGTH + 2;
/** The code is already large, and at this scale it fills the field on a 320-point screen. */
const MAX_CODE_FONT_SCALE = 1.2;

export function JoinClassScreen({ navigation, route }) {
  const { displayName } = useCurrentUser();
  const linkCode = route.params?.code;
  const joinClass = useJoinClass();
  const form = useForm({ values: { code: linkCode ?? '', rosterName: '' } });

  function handleJoined({ name }) {
    showSuccessToast(`You’re in ${name}.`);
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(({ code, rosterName }) =>
    joinClass.mutate(
      { code, rosterName: rosterName.trim() || undefined },
      { onSuccess: handleJoined, onError: (error) => setRequestError(form, error) },
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title="Join a class" onBack={navigation.goBack} />}
      footer={
        <SubmitButton
          form={form}
          label="Join class"
          isLoading={joinClass.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText color="textMuted">
        Your teacher will see your class work, your levels and when you last practised.
      </AppText>
      <FormField
        form={form}
        name="code"
        label="Class code"
        hint={`${JOIN_CODE_LENGTH} letters and numbers, from your teacher.`}
        rules={requireText('Enter the code from your teacher.')}
        maxLength={MAX_CODE_TEXT_LENGTH}
        autoFocus={!linkCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('rosterName')}
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={styles.code}
      />
      <FormField
        form={form}
        name="rosterName"
        label="Your name in class (optional)"
        icon="person-outline"
        placeholder={displayName}
        hint="Only this class’s teacher sees it."
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: FONTS.heading,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
