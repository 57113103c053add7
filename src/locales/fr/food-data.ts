export const foodData = {
  title: 'À propos',
  version: 'Version {{version}}',
  intro: 'Les aliments ci-dessous sont intégrés à l’app : la recherche et le scan n’envoient donc rien.',
  loading: 'Chargement de la liste…',
  failed: 'Cette liste n’a pas pu être chargée. Vos propres aliments ne sont pas concernés.',
  generic: {
    title: 'Aliments génériques',
    source: 'USDA National Nutrient Database, version 28 (2015)',
    licence: 'Département de l’Agriculture des États-Unis. Domaine public.',
    everyday: 'Aliments courants',
    everydayNote:
      'Leurs noms simples, leurs portions et leurs traductions viennent d’un modèle de langage, leurs nutriments de l’USDA.',
  },
  barcodes: {
    title: 'Produits à code-barres',
    none: 'Cette copie de l’app n’a pas de liste de codes-barres. Saisissez un produit une fois, et son code sera reconnu ensuite.',
    built: 'Liste établie le {{date}}. Chaque nouvelle version de l’app apporte une nouvelle liste.',
    newest: 'Fiche la plus récente : {{date}}',
    files: 'Source : {{names}}',
    caution:
      'Les étiquettes changent et les listes contiennent des erreurs : vérifiez l’emballage quand c’est important.',
  },
  sources: {
    openFoodFacts: {
      name: 'Open Food Facts',
      licence:
        '© Les contributeurs d’Open Food Facts, openfoodfacts.org. Mis à disposition, comme cette liste, sous l’Open Database License (ODbL) 1.0 : opendatacommons.org/licenses/odbl',
    },
    usda: {
      name: 'USDA FoodData Central',
      licence: 'Département de l’Agriculture des États-Unis, fdc.nal.usda.gov. Domaine public (CC0 1.0).',
    },
    own: { name: 'Autres produits', licence: 'Fournis par la personne qui a compilé cette copie de l’app.' },
  },
} as const;
