import type {ReactElement} from 'react';
import {Screen} from '@/components/common/Screen';

export function GlossaryScreen(): ReactElement {
  return <Screen title="Glossary" />;
}
