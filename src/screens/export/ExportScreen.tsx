import type {ReactElement} from 'react';
import {Screen} from '@/components/common/Screen';

export function ExportScreen(): ReactElement {
  return <Screen title="Export" />;
}
