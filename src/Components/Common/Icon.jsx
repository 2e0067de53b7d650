import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '@/theme/useColors';

/** Icons are decorative. The control or text beside them carries the label. */
export function Icon({ name, size = 20, color = 'textMuted' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
