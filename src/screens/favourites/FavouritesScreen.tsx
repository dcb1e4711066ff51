import type {ReactElement} from 'react';
import {Screen} from '@/components/common/Screen';

export function FavouritesScreen(): ReactElement {
  return <Screen title="Favourites" />;
}
