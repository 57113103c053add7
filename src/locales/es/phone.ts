export const phone = {
  update: { ready: 'Hay una nueva versión.', restart: 'Recargar' },
  widget: {
    ofBudget: 'de {{budget}}',
    noBudget: 'Sin presupuesto',
    onlyLeft: 'Solo quedan {{amount}}',
    ring: { left: 'quedan', over: 'de más', spent: 'gastado' },
  },
  widgets: {
    title: 'Widgets',
    intro: 'Mira el gasto de hoy sin abrir la app. Al tocar un widget se abre el día de hoy.',
    small: 'Pequeño',
    medium: 'Mediano',
    lockScreen: 'Pantalla bloqueada',
    phonesOnly: 'Los widgets vienen con las apps de iPhone y Android. Un navegador no puede añadirlos.',
    addToHome: 'Añadir a la pantalla de inicio',
    addToLock: 'Añadir a la pantalla bloqueada',
    iosHome:
      'Mantén pulsada una zona vacía de la pantalla de inicio. Toca Editar o + y luego Añadir widget. Busca Food Cost y desliza hasta el tamaño que quieras.',
    iosLock:
      'Mantén pulsada la pantalla bloqueada y toca Personalizar. Toca el espacio bajo el reloj y elige Food Cost. Para ocultar el importe hasta desbloquear, desactiva los widgets de la pantalla bloqueada en Ajustes, dentro de Face ID y código.',
    androidHome:
      'Mantén pulsada una zona vacía de la pantalla de inicio y toca Widgets. Busca Food Cost Tracker y arrastra a su sitio el tamaño que quieras.',
    androidUpdates:
      'Android solo actualiza los widgets de vez en cuando, por eso cada uno muestra su fecha. El nuevo día aparece con la primera actualización tras la medianoche.',
  },
  privacy: {
    title: 'Privacidad',
    toData: 'Hacer una copia o exportar',
    stays: {
      title: 'Tu diario se queda en este dispositivo',
      text: 'No hay cuenta, servidor, publicidad ni analíticas. El desarrollador no recibe nada. Las búsquedas y los códigos de barras se consultan en listas que vienen con la app.',
    },
    network: {
      title: 'No se envía nada',
      ios: 'La app no abre ninguna conexión de red. Puedes comprobarlo en el informe de privacidad de las apps del iPhone.',
      android:
        'La app no tiene permiso para usar internet, así que el propio Android bloquea cualquier conexión.',
      web: 'La app carga sus propios archivos desde la dirección que abriste y pide a tu navegador que bloquee las conexiones a cualquier otra.',
    },
    camera: {
      title: 'Cámara y fotos',
      text: 'La cámara solo se activa mientras escaneas o haces una foto. De tu galería, la app solo ve la imagen que eliges, y la guarda sin su ubicación.',
    },
    backups: {
      title: 'Copias de seguridad',
      ios: 'Si haces una copia de seguridad de este iPhone en iCloud o en un ordenador, tu diario y tus fotos forman parte de ella.',
      android:
        'Si la copia de seguridad de tu teléfono está cifrada de extremo a extremo, incluye tu diario, sin las fotos. Si no, la app queda fuera. Una transferencia directa a un teléfono nuevo lleva también las fotos.',
      web: 'Este navegador tiene la única copia, y se elimina si borras los datos del sitio. Haz una copia de seguridad de vez en cuando.',
    },
    widgets: {
      title: 'Widgets',
      ios: 'Los widgets contienen los totales de hoy y tu presupuesto, nunca nombres de alimentos. Cualquiera que vea tu pantalla puede leerlos.',
      android:
        'Los widgets contienen los totales de hoy y tu presupuesto, nunca nombres de alimentos. Un widget de la pantalla de inicio es una imagen que otras apps de este teléfono pueden leer.',
    },
    erasing: {
      title: 'Llevártelo o borrarlo',
      text: 'Las copias de seguridad y los archivos CSV que creas no están cifrados y solo van adonde tú los envíes. «Borrar todos los datos», en Ajustes, elimina todo lo que la app guarda en este dispositivo. No alcanza los archivos que guardaste en otro sitio ni las copias del propio dispositivo.',
    },
  },
} as const;
