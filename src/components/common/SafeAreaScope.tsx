import {useMemo, type ReactElement, type ReactNode} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

interface SafeAreaScopeProps extends Partial<EdgeInsets> {
  children: ReactNode;
}

/** Overrides the insets that descendants read, so that none is applied twice. */
export function SafeAreaScope({children, ...overrides}: SafeAreaScopeProps): ReactElement {
  const inherited = useSafeAreaInsets();
  const {
    top = inherited.top,
    right = inherited.right,
    bottom = inherited.bottom,
    left = inherited.left,
  } = overrides;
  const insets = useMemo(() => ({top, right, bottom, left}), [top, right, bottom, left]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
