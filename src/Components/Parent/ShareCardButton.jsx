import { Button } from '@/Components/Common/Button';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const LABEL = 'Share progress card';

/** With large text the full label would fill a third of a small phone. */
export function ShareCardButton(props) {
  const label = useIsLargeText() ? 'Share' : LABEL;
  return <Button label={label} aria-label={LABEL} icon="share-outline" {...props} />;
}
