export const foodData = {
  title: 'Über die App',
  version: 'Version {{version}}',
  intro: 'Diese Lebensmittel sind in der App enthalten. Beim Suchen und Scannen wird also nichts gesendet.',
  loading: 'Liste wird geladen …',
  failed: 'Diese Liste ließ sich nicht laden. Deine eigenen Lebensmittel betrifft das nicht.',
  generic: {
    title: 'Allgemeine Lebensmittel',
    source: 'USDA National Nutrient Database, Ausgabe 28 (2015)',
    licence: 'US-Landwirtschaftsministerium. Gemeinfrei.',
    everyday: 'Alltägliche Lebensmittel',
    everydayNote:
      'Ihre einfachen Namen, Portionen und Übersetzungen stammen von einem Sprachmodell, ihre Nährwerte vom USDA.',
  },
  barcodes: {
    title: 'Produkte mit Barcode',
    none: 'Diese Ausgabe der App hat keine Barcode-Liste. Gib ein Produkt einmal ein, dann ist sein Barcode bekannt.',
    built: 'Liste vom {{date}}. Mit einer neuen Version der App kommt eine neue Liste.',
    newest: 'Neuester Datensatz: {{date}}',
    files: 'Aus {{names}}',
    caution:
      'Etiketten ändern sich und Listen enthalten Fehler. Schau auf die Packung, wenn es darauf ankommt.',
  },
  sources: {
    openFoodFacts: {
      name: 'Open Food Facts',
      licence:
        '© Mitwirkende von Open Food Facts, openfoodfacts.org. Wie diese Liste bereitgestellt unter der Open Database License (ODbL) 1.0: opendatacommons.org/licenses/odbl',
    },
    usda: {
      name: 'USDA FoodData Central',
      licence: 'US-Landwirtschaftsministerium, fdc.nal.usda.gov. Gemeinfrei (CC0 1.0).',
    },
    own: { name: 'Weitere Produkte', licence: 'Beim Erstellen dieser Ausgabe der App hinzugefügt.' },
  },
} as const;
