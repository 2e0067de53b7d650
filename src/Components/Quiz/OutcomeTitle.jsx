import { AppText } from '@/Components/Common/AppText';

/** The title does not scroll, and at a larger scale a long one would displace Continue. */
const MAX_FONT_SCALE = 1.4;

/** Names the outcome of an answer, such as "Correct" or a misconception's label. */
export function OutcomeTitle(props) {
  return <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
