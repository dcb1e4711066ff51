import type {favourites as english} from '../en/favourites';

export const favourites: typeof english = {};
