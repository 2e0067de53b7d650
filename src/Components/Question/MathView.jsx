import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BundledPage } from '@/Components/Common/BundledPage';
import questionPage from '@/webview/generated/questionPage.json';

const INITIAL_HEIGHT = 96;

/**
 * Renders any of a question's `stem`, `options`, `explanation` and `solution` with the bundled
 * KaTeX. It takes its content's height unless `fillsScreen` is set.
 * @param {boolean} [props.isShrinkable] shrinks to fit its parent, and scrolls
 * @param {{ stem: string, params: object }} [props.stem]
 * @param {{ items: object[], isDisabled: boolean }} [props.options] from `getOptionsContent`
 * @param {string} [props.explanation] of a misconception
 * @param {string} [props.solution]
 * @param {unknown} [props.scrollKey] the page scrolls to the top when this changes
 */
export function MathView({
  label,
  fillsScreen = false,
  isShrinkable = false,
  onOptionPress,
  ...content
}) {
  const [contentHeight, setContentHeight] = useState(INITIAL_HEIGHT);
  const isScrollable = fillsScreen || isShrinkable;

  function handleEvent(event) {
    if (event.type === 'optionPress') onOptionPress(event.optionId);
    if (event.type === 'resize' && event.height > 0 && !fillsScreen) setContentHeight(event.height);
  }

  return (
    <View
      style={
        fillsScreen ? styles.flexible : { height: contentHeight, flexShrink: isShrinkable ? 1 : 0 }
      }
    >
      <BundledPage
        source={questionPage}
        label={label}
        content={{ ...content, fillsScreen }}
        onEvent={handleEvent}
        scrollEnabled={isScrollable}
        nestedScrollEnabled={isScrollable}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
