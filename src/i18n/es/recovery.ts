import type {recovery as english} from '../en/recovery';

export const recovery: typeof english = {
  databaseUnreadable: {
    title: 'No se pudieron abrir sus proyectos',
    message:
      'No se eliminó ni se reemplazó nada. Si reintentar no funciona, comparta el archivo de datos con alguien que pueda repararlo.',
  },
  databaseTooNew: {
    title: 'Lintel necesita una actualización',
    message:
      'Sus proyectos se guardaron con una versión más reciente de Lintel. No se eliminó ni se reemplazó nada. Actualice la aplicación para abrirlos.',
  },
  storageFull: {
    title: 'No hay suficiente espacio de almacenamiento',
    message:
      'Lintel necesita espacio libre para abrir sus proyectos. No se eliminó nada. Libere espacio en este dispositivo e inténtelo de nuevo.',
  },
  uninstallWarning: 'No desinstale Lintel ni borre sus datos: eso elimina sus proyectos y fotos.',
  shareDatabase: 'Compartir archivo de datos',
  renderErrorTitle: 'Algo salió mal',
  renderErrorMessage:
    'Esta pantalla dejó de funcionar. Sus edificios guardados están a salvo y podrá retomar los cambios sin guardar después de reiniciar.',
  restart: 'Reiniciar Lintel',
  technicalDetails: 'Detalles técnicos',
};
