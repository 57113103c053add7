export const scanner = {
  aim: 'Apunta a un código de barras',
  again: 'Volver a usar {{digits}}',
  torch: 'Linterna',
  starting: 'Iniciando la cámara',
  typeCode: 'Escribir un código',
  find: 'Buscar',
  notABarcode: 'Un código de barras tiene de 8 a 14 dígitos.',
  denied: {
    title: 'Sin acceso a la cámara',
    text: 'La cámara sirve para leer códigos de barras, y ninguna imagen sale de este dispositivo. Permítela en tus ajustes o escribe los dígitos abajo.',
  },
  failed: {
    title: 'La cámara no se ha iniciado',
    text: 'Puede que otra app la esté usando. Inténtalo de nuevo o escribe los dígitos abajo.',
  },
  openSettings: 'Abrir ajustes',
  browserSettings:
    'En un navegador, permite la cámara desde el icono junto a la dirección. Luego inténtalo de nuevo.',
  enterManually: 'Escribir a mano',
  weighed: {
    title_one: '¿Es este producto?',
    title_other: '¿Es uno de estos?',
    text: 'La etiqueta tiene el mismo número de artículo, pero las tiendas reutilizan estos números.',
    yes: 'Sí, {{name}}',
    no: 'No, es un producto nuevo',
  },
} as const;
