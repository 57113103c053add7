export const csv = {
  export: {
    title: 'Tableurs',
    text: 'Chaque entrée avec son coût et ses nutriments, pour Excel, Numbers ou LibreOffice.',
    entries: 'Exporter en CSV',
    products: 'Exporter les produits',
    days: 'Exporter les totaux par jour',
    working: 'Écriture du fichier',
    failed: 'Le fichier n’a pas pu être exporté. Vérifiez l’espace libre sur cet appareil, puis réessayez.',
  },
  reading: 'Lecture du fichier',
  importing: 'Import en cours',
  import: 'Importer',
  kinds: {
    diary: 'Journal alimentaire',
    cronometer: 'Journal Cronometer',
    myFitnessPal: 'Repas MyFitnessPal',
    loseIt: 'Journal Lose It!',
    products: 'Liste de produits',
  },
  refusedTitle: 'Impossible d’importer ce fichier',
  refused: {
    empty: 'Le fichier est vide. Exportez-le ou enregistrez-le à nouveau.',
    notUtf8:
      'Ce n’est ni une sauvegarde ni un fichier CSV en UTF-8 : son texte serait illisible. Ouvrez-le dans un tableur, choisissez Enregistrer sous, puis « CSV UTF-8 ».',
    noHeader:
      'Ce n’est ni une sauvegarde ni un tableau connu de l’app. Il faut à un journal une ligne d’en-têtes avec « date » et « nom », et à une liste de produits « nom » et « taille du paquet ».',
    noNameColumn: 'Il n’a pas de colonne de noms d’aliments. Donnez à cette colonne l’en-tête « nom ».',
    noDateColumn:
      'Il n’a pas de colonne de dates. Donnez à cette colonne l’en-tête « date ». Une liste de produits doit avoir « taille du paquet » et pas de colonne « repas ».',
    dailyTotals:
      'Il contient des totaux par jour, mais aucun aliment. Choisissez plutôt le fichier des entrées ou des portions.',
    tooLarge: 'Il dépasse {{megabytes, number}} Mo. Divisez-le en fichiers plus petits.',
    tooManyRows: 'Il compte plus de {{rows, number}} lignes. Divisez-le en fichiers plus petits.',
    tooManyProducts: 'Il compte plus de {{products, number}} produits. Divisez-le en fichiers plus petits.',
    rowTooLong:
      'Une ligne dépasse {{characters, number}} caractères. Cherchez un guillemet (") qui n’est jamais refermé.',
    failed: 'Un problème est survenu pendant la lecture, et rien n’a été modifié. Veuillez réessayer.',
  },
  noRows: 'Le fichier a des en-têtes, mais aucun aliment à importer.',
  products_one: '{{count, number}} produit',
  products_other: '{{count, number}} produits',
  prices_one: '{{count, number}} prix',
  prices_other: '{{count, number}} prix',
  noCosts: 'Aucun prix dans ce fichier',
  firstRows: 'Les premières lignes',
  notes: {
    knownEntries_one:
      '{{count, number}} entrée est déjà dans votre journal et ne sera pas ajoutée à nouveau.',
    knownEntries_other:
      '{{count, number}} entrées sont déjà dans votre journal et ne seront pas ajoutées à nouveau.',
    knownProducts_one:
      '{{count, number}} ligne reprend un produit que vous avez déjà ou que le fichier a déjà cité. Elle n’ajoute qu’un nouveau prix.',
    knownProducts_other:
      '{{count, number}} lignes reprennent des produits que vous avez déjà ou que le fichier a déjà cités. Elles n’ajoutent que de nouveaux prix.',
    planned_one: '{{count, number}} entrée est prévue et comptera une fois marquée comme mangée.',
    planned_other: '{{count, number}} entrées sont prévues et compteront une fois marquées comme mangées.',
    lacking_one:
      'Il manque un nutriment à {{count, number}} entrée : les totaux ne comptent que ce qui est connu.',
    lacking_other:
      'Il manque un nutriment à {{count, number}} entrées : les totaux ne comptent que ce qui est connu.',
    notFood_one: '{{count, number}} ligne (exercice, élément supprimé ou total) est ignorée.',
    notFood_other: '{{count, number}} lignes (exercices, éléments supprimés ou totaux) sont ignorées.',
    nameShortened_one: '{{count, number}} nom trop long est raccourci.',
    nameShortened_other: '{{count, number}} noms trop longs sont raccourcis.',
    costRounded_one: '{{count, number}} montant a plus de décimales que votre devise et sera arrondi.',
    costRounded_other:
      '{{count, number}} montants ont plus de décimales que votre devise et seront arrondis.',
    barcodeMistyped_one:
      '{{count, number}} code-barres a une clé de contrôle fausse et risque de ne pas être reconnu.',
    barcodeMistyped_other:
      '{{count, number}} codes-barres ont une clé de contrôle fausse et risquent de ne pas être reconnus.',
    unusedColumns: 'Colonnes non importées : {{columns}}.',
  },
  ask: {
    first: 'Ce fichier peut se lire de plusieurs façons. Choisissez ci-dessous pour voir l’aperçu.',
    date: 'Quel jour désigne {{text}}, à la ligne {{line, number}} ?',
    number: 'Quel nombre désigne {{text}}, à la ligne {{line, number}} ?',
    thousands: '{{number}} (milliers)',
    decimals: 'Environ {{number}} (décimales)',
    currency: 'Ce fichier a des prix en {{signs}}, et votre journal est en {{code}}.',
    currencyNote:
      'Rien n’est converti. Pour utiliser la devise du fichier, changez-la d’abord dans les réglages.',
    keep: 'Garder les montants',
    leaveOut: 'Importer sans les prix',
  },
  meals: {
    named_one: 'Repas pour « {{name}} » ({{count, number}} ligne)',
    named_other: 'Repas pour « {{name}} » ({{count, number}} lignes)',
    unnamed_one: 'Repas pour {{count, number}} ligne qui n’en indique pas',
    unnamed_other: 'Repas pour {{count, number}} lignes qui n’en indiquent pas',
    byTime: 'Selon l’heure',
    more_one:
      '{{count, number}} nom de repas plus rare est classé selon son libellé ou son heure, sinon dans les en-cas.',
    more_other:
      '{{count, number}} noms de repas plus rares sont classés selon leur libellé ou leur heure, sinon dans les en-cas.',
  },
  problems: {
    title_one: '{{count, number}} ligne illisible est ignorée',
    title_other: '{{count, number}} lignes illisibles sont ignorées',
    showAll: 'Tout afficher',
    line: 'Ligne {{line, number}} : {{reason}}',
    brokenQuotes: 'Un guillemet est mal placé : cette ligne déborde sur les suivantes.',
    tooManyCells:
      'Elle a plus de cellules que d’en-têtes. Mettez entre guillemets le texte qui contient une virgule.',
    cutOff: 'Le fichier s’arrête au milieu de cette ligne. Il a peut-être été tronqué.',
    required: '« {{column}} » est vide.',
    notANumber: '« {{value}} » sous « {{column}} » n’est pas un nombre dans l’unité de cette colonne.',
    negative: '« {{value}} » sous « {{column}} » est inférieur à 0.',
    zero: '« {{column}} » doit être supérieur à 0.',
    tooPrecise: '« {{value}} » sous « {{column}} » a trop de décimales.',
    tooLarge: '« {{value}} » sous « {{column}} » est trop grand.',
    tooLong: 'Le texte sous « {{column}} » est trop long.',
    notADate: '« {{value}} » n’est pas une date. Écrivez-la comme 2026-12-31.',
    tooFarAhead: '{{value}} est plus loin dans le futur que ne va le journal.',
    notYesOrNo: '« {{value}} » sous « {{column}} » n’est ni oui ni non.',
    notAUnit: '« {{value}} » sous « {{column}} » doit avoir une unité comme g, ml ou pièce.',
    notABarcode: '« {{value}} » n’est pas un code-barres de 8 à 14 chiffres.',
    barcodeRounded:
      'Un tableur a arrondi le code-barres à {{value}}. Mettez cette colonne au format texte et saisissez-le à nouveau.',
    needsPieceWeight:
      'Elle mélange pièces et poids ou volume, ce qui demande une colonne « grams per piece ».',
    needsDensity: 'Elle mélange volume et poids ou pièces, ce qui demande une colonne « grams per ml ».',
  },
  result: {
    entries_one: '{{count, number}} entrée importée',
    entries_other: '{{count, number}} entrées importées',
    products_one: '{{count, number}} produit importé',
    products_other: '{{count, number}} produits importés',
    prices_one: '{{count, number}} prix importé',
    prices_other: '{{count, number}} prix importés',
    nothing: '0 ligne importée : vous les avez déjà toutes',
    skipped_one: '{{count, number}} ligne n’a pas pu être lue.',
    skipped_other: '{{count, number}} lignes n’ont pas pu être lues.',
    open: 'Voir',
  },
  undo: {
    recent: 'Imports récents',
    label: 'Annuler {{name}}',
    title: 'Annuler cet import ?',
    text: 'Ce que {{name}} a ajouté sera supprimé, y compris les entrées modifiées depuis. Les produits que vous avez utilisés ou modifiés restent.',
    confirm: 'Supprimer',
    done: 'L’import a été annulé',
    kept_one: 'L’import a été annulé. {{count, number}} produit que vous utilisez reste.',
    kept_other: 'L’import a été annulé. {{count, number}} produits que vous utilisez restent.',
  },
} as const;
