import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { IconButton } from '@/Components/Common/IconButton';
import { Column, Row } from '@/Components/Common/Stack';
import { useAdapters } from '@/hooks/useAdapters';
import { useCopyCode } from '@/hooks/useCopyCode';
import { showErrorToast } from '@/utils/showToast';

function formatInvitation({ name, joinCode }, links) {
  const link = links.createUrl(`join/${joinCode}`);
  return `Join ${name} on Secantly: ${link}\nOr open the app and enter the code ${joinCode}.`;
}

export function JoinCodeCard({ schoolClass }) {
  const { links, sharing } = useAdapters();
  const { joinCode } = schoolClass;
  const copyCode = useCopyCode();
  const shareLink = () =>
    sharing.shareText(formatInvitation(schoolClass, links)).catch(showErrorToast);

  return (
    <Card backgroundColor="panelBackground">
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color="textMuted">
            Join code
          </AppText>
          <AppText
            variant="title"
            color="primaryText"
            accessibilityLabel={[...joinCode].join(' ')}
            maxFontSizeMultiplier={1.2}
            selectable
            style={styles.code}
          >
            {joinCode}
          </AppText>
        </Column>
        <IconButton
          icon="copy-outline"
          color="primaryText"
          label="Copy code"
          onPress={() => copyCode(joinCode)}
        />
      </Row>
      <Button
        label="Share join link"
        icon="share-outline"
        variant="secondary"
        onPress={shareLink}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
