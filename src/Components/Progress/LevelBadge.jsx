import { MASTERED_LEVEL } from '@secantly/domain/rules/levels.js';

import { Badge } from '@/Components/Common/Badge';

export const formatLevel = (level) => (level === MASTERED_LEVEL ? 'Mastered' : `Level ${level}`);

export function LevelBadge({ level }) {
  if (level === MASTERED_LEVEL)
    return <Badge tone="success" icon="checkmark-circle" label="Mastered" />;
  return <Badge tone="primary" label={`L${level}`} />;
}
