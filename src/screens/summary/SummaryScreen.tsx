import type {ReactElement} from 'react';
import {Screen} from '@/components/common/Screen';

export function SummaryScreen(): ReactElement {
  return <Screen title="Summary" />;
}
