import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';

const INITIAL_ITEM_COUNT = 4;
const ITEM_COUNT_STEP = 10;

/** A titled card that shows the first few `items`, and more on request. */
export function ExpandableCard({ title, description, items, renderItem }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label="Show more"
          aria-label={`Show more: ${title}`}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + ITEM_COUNT_STEP)}
        />
      )}
      <AppText variant="secondary" color="textMuted">
        {description}
      </AppText>
    </Card>
  );
}
