export const foodData = {
  title: 'About',
  version: 'Version {{version}}',
  intro: 'The foods below are built into the app, so searching and scanning send nothing anywhere.',
  loading: 'Loading the list…',
  failed: 'This list could not be loaded. Your own foods are not affected.',
  generic: {
    title: 'Generic foods',
    source: 'USDA National Nutrient Database, release 28 (2015)',
    licence: 'US Department of Agriculture. Public domain.',
    everyday: 'Everyday foods',
    everydayNote:
      'Their plain names and portions are model-labelled, and their translations model-written. Their nutrients are USDA’s.',
  },
  barcodes: {
    title: 'Products with a barcode',
    none: 'This copy of the app has no barcode list. Enter a product once, and its barcode is known from then on.',
    built: 'List made on {{date}}. A new version of the app brings a new list.',
    newest: 'Newest record: {{date}}',
    files: 'From {{names}}',
    caution: 'Labels change and lists have mistakes, so check the package where it matters.',
  },
  sources: {
    openFoodFacts: {
      name: 'Open Food Facts',
      licence:
        '© Open Food Facts contributors, openfoodfacts.org. Made available under the Open Database License (ODbL) 1.0, as is this list: opendatacommons.org/licenses/odbl',
    },
    usda: {
      name: 'USDA FoodData Central',
      licence: 'US Department of Agriculture, fdc.nal.usda.gov. Public domain (CC0 1.0).',
    },
    own: {
      name: 'Other products',
      licence: 'Supplied by whoever built this copy of the app.',
    },
  },
} as const;
