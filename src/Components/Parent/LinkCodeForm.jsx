import { normalizeCode } from '@secantly/domain/rules/codes.js';
import { LINK_CODE_LENGTH } from '@secantly/domain/rules/parentLinks.js';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { FormField } from '@/Components/Common/FormField';
import { IconTile } from '@/Components/Common/IconTile';
import { Screen } from '@/Components/Common/Screen';
import { Column, Row } from '@/Components/Common/Stack';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { useRedeemLinkCode } from '@/hooks/useChildren';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { FONTS } from '@/theme/typography';
import { setRequestError } from '@/utils/formRules';

const CODE_RULES = {
  validate: (text) =>
    normalizeCode(text).length === LINK_CODE_LENGTH ||
    `Enter all ${LINK_CODE_LENGTH} letters and numbers.`,
};
const STEPS = [
  {
    icon: 'phone-portrait',
    tone: 'info',
    text: 'Your child opens Profile, then Parent link code.',
  },
  { icon: 'key', tone: 'energy', text: 'They generate a code and give it to you.' },
  { icon: 'trending-up', tone: 'success', text: 'You see their levels, minutes and homework.' },
];

/** A whole screen below `header`. */
export function LinkCodeForm({ header, onLinked }) {
  const redeemCode = useRedeemLinkCode();
  const isLargeText = useIsLargeText();
  const form = useForm({ defaultValues: { code: '' } });
  const submitForm = form.handleSubmit(({ code }) => {
    if (redeemCode.isPending) return;
    redeemCode.mutate(normalizeCode(code), {
      onSuccess: ({ studentId }) => onLinked?.(studentId),
      onError: (error) => setRequestError(form, error),
    });
  });

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          form={form}
          label="Link"
          isLoading={redeemCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormField
        form={form}
        name="code"
        label="Link code"
        hint={`${LINK_CODE_LENGTH} letters and numbers, from your child.`}
        rules={CODE_RULES}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        maxFontSizeMultiplier={1.2}
        style={styles.code}
      />
      <Card backgroundColor="panelBackground">
        {STEPS.map(({ icon, tone, text }) => (
          <Row key={icon}>
            {!isLargeText && <IconTile icon={icon} tone={tone} />}
            <Column isFlexible>
              <AppText>{text}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: FONTS.heading,
    fontSize: 26,
    letterSpacing: 3,
    textAlign: 'center',
  },
});
