import { View } from 'react-native';

/**
 * One element that a screen reader adjusts like a slider.
 * @param {{ min: number, max: number, now: number, text: string }} props.value
 * @param {{ name: string, label: string, change: number }[]} [props.extraActions]
 * @param {(change: number) => void} props.onAdjust
 */
export function AdjustableView({ label, value, extraActions = [], onAdjust, ...props }) {
  const actions = [
    { name: 'increment', change: 1 },
    { name: 'decrement', change: -1 },
    ...extraActions,
  ];

  function handleAction({ nativeEvent }) {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) onAdjust(action.change);
  }

  return (
    <View
      accessible
      // iOS derives the adjustable trait from this name only, and not from `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={value.min}
      aria-valuemax={value.max}
      aria-valuenow={value.now}
      aria-valuetext={value.text}
      accessibilityActions={actions.map(({ change, ...action }) => action)}
      onAccessibilityAction={handleAction}
      {...props}
    />
  );
}
