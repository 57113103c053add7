export const foodData = {
  title: 'Acerca de',
  version: 'Versión {{version}}',
  intro: 'Estos alimentos vienen con la app, así que al buscar y escanear no se envía nada.',
  loading: 'Cargando la lista…',
  failed: 'No se pudo cargar esta lista. No afecta a tus propios alimentos.',
  generic: {
    title: 'Alimentos genéricos',
    source: 'USDA National Nutrient Database, versión 28 (2015)',
    licence: 'Departamento de Agricultura de EE. UU. Dominio público.',
    everyday: 'Alimentos cotidianos',
    everydayNote:
      'Sus nombres sencillos, raciones y traducciones proceden de un modelo de lenguaje, y sus nutrientes, del USDA.',
  },
  barcodes: {
    title: 'Productos con código de barras',
    none: 'Esta copia de la app no tiene lista de códigos de barras. Introduce un producto una vez y su código se reconocerá en adelante.',
    built: 'Lista creada el {{date}}. Cada nueva versión de la app trae una lista nueva.',
    newest: 'Dato más reciente: {{date}}',
    files: 'De {{names}}',
    caution:
      'Las etiquetas cambian y las listas tienen errores, así que mira el envase cuando sea importante.',
  },
  sources: {
    openFoodFacts: {
      name: 'Open Food Facts',
      licence:
        '© Colaboradores de Open Food Facts, openfoodfacts.org. Disponible, igual que esta lista, bajo la Open Database License (ODbL) 1.0: opendatacommons.org/licenses/odbl',
    },
    usda: {
      name: 'USDA FoodData Central',
      licence: 'Departamento de Agricultura de EE. UU., fdc.nal.usda.gov. Dominio público (CC0 1.0).',
    },
    own: { name: 'Otros productos', licence: 'Aportados por quien compiló esta copia de la app.' },
  },
} as const;
