import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { AppText } from '@/Components/Common/AppText';
import { Icon } from '@/Components/Common/Icon';
import { Column } from '@/Components/Common/Stack';
import { RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { BenefitsCard } from './BenefitsCard';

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
      <BenefitsCard benefits={benefits} />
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
});
