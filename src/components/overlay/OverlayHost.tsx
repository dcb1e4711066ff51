import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {OverlayStackContext} from './overlayStackContext';

interface OverlayHostProps {
  children: ReactNode;
}

/** Draws its descendants' overlays above them, and hides what they cover from screen readers. */
export function OverlayHost({children}: OverlayHostProps): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const topOverlayId = overlayIds.at(-1);
  const hasOverlay = topOverlayId !== undefined;
  const navigation = useContext(NavigationContext);

  // The iOS back swipe would otherwise remove the screen together with its open overlay.
  useEffect(() => {
    navigation?.setOptions({gestureEnabled: !hasOverlay});
  }, [navigation, hasOverlay]);

  const pushOverlay = useCallback((overlayId: string) => {
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, []);
  const stack = useMemo(() => ({topOverlayId, pushOverlay}), [topOverlayId, pushOverlay]);

  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        {/* Not collapsable, or a change of aria-hidden would reparent the native views. */}
        <View collapsable={false} aria-hidden={hasOverlay} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
