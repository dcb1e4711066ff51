import {useId, useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useBackHandler} from '@/hooks/useBackHandler';
import {useRequiredContext} from '@/hooks/useRequiredContext';
import {OverlayStackContext} from './overlayStackContext';

interface OverlayProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer over the whole screen, visible while it is mounted.
 *
 * A portal passes new props on one render late, which resets the cursor of a controlled text
 * input. Keep the state of such an input in a component inside the overlay.
 */
export function Overlay({onClose, children}: OverlayProps): ReactElement {
  const overlayId = useId();
  const {topOverlayId, pushOverlay} = useRequiredContext(OverlayStackContext, 'OverlayHost');
  useBackHandler(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return pushOverlay(overlayId);
  }, [overlayId, pushOverlay]);

  return (
    <Portal>
      <View
        collapsable={false}
        aria-hidden={topOverlayId !== overlayId}
        onAccessibilityEscape={() => onClose()}
        style={styles.layer}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1, overflow: 'hidden'},
});
