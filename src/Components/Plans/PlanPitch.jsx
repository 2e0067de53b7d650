import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { Icon } from '@/Components/Common/Icon';
import { Column, Row } from '@/Components/Common/Stack';
import { RADII, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export function PlanPitch({ headline, benefits }) {
  const colors = useColors();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <Column gap="md" isCentered>
        {!isShortWindow && (
          <View style={[styles.ring, { borderColor: colors.energy }]}>
            <Icon name="infinite" size={52} color="energy" />
          </View>
        )}
        <AppText variant="title" role="heading" isCentered>
          {headline}
        </AppText>
      </Column>
      <Card backgroundColor="panelBackground" borderColor="panelBackground" style={styles.benefits}>
        {benefits.map((benefit) => (
          <Row key={benefit}>
            <Icon name="checkmark-circle" color="success" />
            <AppText style={styles.benefit}>{benefit}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 108,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 10,
    borderRadius: RADII.pill,
  },
  benefits: { gap: SPACING.sm },
  benefit: { flex: 1 },
});
