import { AccessibilityInfo, BackHandler, type ViewInstance } from 'react-native';

/** Takes a screen reader to a panel and lets the system's way back close it. Returns the release. */
export function holdAttention(panel: ViewInstance | null, close: (() => void) | null): () => void {
  if (panel) AccessibilityInfo.sendAccessibilityEvent(panel, 'focus');
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    close?.();
    return close !== null;
  });
  return () => back.remove();
}
