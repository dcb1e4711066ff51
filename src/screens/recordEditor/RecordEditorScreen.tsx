import type {ReactElement} from 'react';
import {Screen} from '@/components/common/Screen';

export function RecordEditorScreen(): ReactElement {
  return <Screen title="RecordEditor" />;
}
