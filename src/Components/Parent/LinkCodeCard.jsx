import { LINK_CODE_LENGTH, LINK_CODE_LIFETIME_HOURS } from '@secantly/domain/rules/parentLinks.js';
import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { useCopyCode } from '@/hooks/useCopyCode';
import { useCreateLinkCode } from '@/hooks/useParentLinks';
import { formatRecentTime } from '@/utils/formatDates';
import { showErrorToast } from '@/utils/showToast';

function formatCode(code) {
  return `${code.slice(0, LINK_CODE_LENGTH / 2)}-${code.slice(LINK_CODE_LENGTH / 2)}`;
}

function formatInvitation(code) {
  return `Follow my maths progress on Secantly. Create a parent account, then enter the code ${formatCode(code)}.`;
}

export function LinkCodeCard({ activeCode }) {
  const { sharing } = useAdapters();
  const now = useAccount().getNow();
  const copyCode = useCopyCode();
  const createCode = useCreateLinkCode();
  const generateProps = {
    isLoading: createCode.isPending,
    onPress: () => createCode.mutate(undefined, { onError: showErrorToast }),
  };

  if (!activeCode || new Date(activeCode.expiresAt) <= now) {
    return (
      <Card backgroundColor="panelBackground">
        <AppText>{`A code links one parent and lasts ${LINK_CODE_LIFETIME_HOURS} hours.`}</AppText>
        <Button label="Generate code" icon="key-outline" {...generateProps} />
      </Card>
    );
  }

  const { code, expiresAt } = activeCode;
  return (
    <Card backgroundColor="panelBackground">
      <Column gap="xs" isCentered>
        <AppText
          variant="title"
          color="primaryText"
          accessibilityLabel={[...code].join(' ')}
          maxFontSizeMultiplier={1.2}
          selectable
          style={styles.code}
        >
          {formatCode(code)}
        </AppText>
        <AppText variant="secondary" color="textMuted" isCentered>
          {`Works once, until ${formatRecentTime(expiresAt, now)}`}
        </AppText>
      </Column>
      <Button
        label="Share code"
        icon="share-outline"
        onPress={() => sharing.shareText(formatInvitation(code)).catch(showErrorToast)}
      />
      <Row wraps style={styles.actions}>
        <Button
          label="Copy"
          variant="link"
          icon="copy-outline"
          onPress={() => copyCode(formatCode(code))}
        />
        <Button label="New code" variant="link" icon="refresh" {...generateProps} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  actions: { justifyContent: 'space-evenly' },
});
