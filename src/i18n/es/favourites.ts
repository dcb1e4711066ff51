import type {favourites as english} from '../en/favourites';

export const favourites: typeof english = {
  title: 'Favoritos',
  count_one: '{{count, number}} favorito, para todos los proyectos',
  count_other: '{{count, number}} favoritos, para todos los proyectos',
  emptyDescription:
    'Abra un edificio, descríbalo y toque «Favorito» y «Guardar como favorito». Luego podrá aplicar esos valores a edificios similares.',
  openMap: 'Volver al mapa',
  options: 'Opciones de {{name}}',
  renameTitle: 'Cambiar el nombre del favorito',
  deleteTitle: '¿Eliminar «{{name}}»?',
  deleteMessage: 'Se quitará de todos los proyectos. Los edificios conservan sus valores.',
  deleted: 'Favorito «{{name}}» eliminado',
};
