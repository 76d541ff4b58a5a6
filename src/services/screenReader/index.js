import {AccessibilityInfo, Platform} from 'react-native';

/** For text in a live region: Android reads those by itself, and iOS has none. */
export function announce(text) {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
  }
}

export const moveFocusTo = (view) =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
