import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader speak `message` once, on mount. Change its `key` to speak again. It replaces
 * a live region, which iOS lacks and which on Android speaks every change, such as a countdown's.
 */
export function Announcement({ message }: { message: string }): null {
  const navigation = useContext(NavigationContext);
  const announceMessage = useEffectEvent(() => {
    // Tabs and the lower screens of a stack stay mounted.
    if (navigation && !navigation.isFocused()) return;
    if (Platform.OS === 'ios') {
      // Without `queue`, VoiceOver speaks only the last of several messages.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  });
  useEffect(() => announceMessage(), []);
  return null;
}
