import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** Live regions do nothing on iOS, so phones are told outright. Browsers follow `role="alert"`. */
export function useAnnouncement(message: string | false | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Text that a screen reader speaks as soon as it appears. */
export function Announced(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnouncement(props.children);
  return <Text role="alert" {...props} />;
}
