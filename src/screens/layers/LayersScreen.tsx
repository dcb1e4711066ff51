import type {ReactElement} from 'react';
import {Screen} from '@/components/common/Screen';

export function LayersScreen(): ReactElement {
  return <Screen title="Layers" />;
}
