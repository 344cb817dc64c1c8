const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Props that let a screen reader step a value; `onAdjust` receives 1 or -1. */
export const getAdjustableProps = (label, valueText, onAdjust) => ({
  accessible: true,
  role: 'slider',
  'aria-label': label,
  'aria-valuetext': valueText,
  accessibilityActions: ADJUST_ACTIONS,
  onAccessibilityAction: event =>
    onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1),
});
