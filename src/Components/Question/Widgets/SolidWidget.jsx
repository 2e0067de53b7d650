import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { BundledPage } from '@/Components/Common/BundledPage';
import { Card } from '@/Components/Common/Card';
import { SPACING } from '@/theme/tokens';
import solidPage from '@/webview/generated/solidPage.json';

import { formatNumber } from './formatNumber';
import { getDrawingHeight } from './getDrawingHeight';

const HEIGHT_LIMITS = { minHeight: 190, maxHeight: 280, controlsHeight: 30 };

function getSolidContent({ axis, axisOffset, innerCurve, sliceAt }) {
  const axisLabel =
    axisOffset === 0 ? null : `${axis === 'x' ? 'y' : 'x'} = ${formatNumber(axisOffset, 2)}`;
  const axisName = axisLabel ? `the line ${axisLabel}` : `the ${axis}-axis`;
  return {
    axisLabel,
    sliceLabel: sliceAt === undefined ? null : `${axis} = ${formatNumber(sliceAt, 2)}`,
    description: `The solid formed by rotating the region about ${axisName}, with one ${innerCurve ? 'washer' : 'disc'} highlighted`,
  };
}

/** Shows the solid to spin. The answer is one of the question's options. `question` may be null. */
export function SolidWidget({ question, questionKey, space }) {
  const solid = question?.params.solid;
  return (
    <Card style={styles.card}>
      <View style={{ height: getDrawingHeight(space, HEIGHT_LIMITS) }}>
        <BundledPage
          source={solidPage}
          label="Solid of revolution"
          content={solid ? { solid, questionKey, ...getSolidContent(solid) } : {}}
          scrollEnabled={false}
          // On Android this stops the scroll view from taking over a drag.
          nestedScrollEnabled
        />
      </View>
      <AppText variant="secondary" color="textMuted" isCentered aria-hidden>
        Drag to spin the solid
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: SPACING.sm, gap: 0, overflow: 'hidden' },
});
