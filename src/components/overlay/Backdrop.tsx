import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {colors} from '@/theme/tokens';

interface BackdropProps {
  opacity: SharedValue<number>;
  onPress?: () => void;
}

export function Backdrop({opacity, onPress}: BackdropProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Pressable tabIndex={-1} onPress={() => onPress?.()} style={styles.backdrop} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
});
