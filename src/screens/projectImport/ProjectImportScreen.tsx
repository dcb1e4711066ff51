import type {ReactElement} from 'react';
import {Screen} from '@/components/common/Screen';

export function ProjectImportScreen(): ReactElement {
  return <Screen title="ProjectImport" />;
}
