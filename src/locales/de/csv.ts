export const csv = {
  export: {
    title: 'Tabellen',
    text: 'Jeder Eintrag mit Kosten und Nährwerten, für Excel, Numbers oder LibreOffice.',
    entries: 'CSV exportieren',
    products: 'Produkte exportieren',
    days: 'Tagessummen exportieren',
    working: 'Datei wird geschrieben',
    failed:
      'Die Datei ließ sich nicht exportieren. Prüfe, ob auf dem Gerät Platz frei ist, und versuche es erneut.',
  },
  reading: 'Datei wird gelesen',
  importing: 'Import läuft',
  import: 'Importieren',
  kinds: {
    diary: 'Ernährungstagebuch',
    cronometer: 'Tagebuch aus Cronometer',
    myFitnessPal: 'Mahlzeiten aus MyFitnessPal',
    loseIt: 'Tagebuch aus Lose It!',
    products: 'Produktliste',
  },
  refusedTitle: 'Diese Datei lässt sich nicht importieren',
  refused: {
    empty: 'Die Datei ist leer. Exportiere oder speichere sie erneut.',
    notUtf8:
      'Sie ist weder ein Backup noch eine CSV-Datei in UTF-8, ihr Text wäre also unleserlich. Öffne sie in einer Tabellenkalkulation und wähle bei „Speichern unter“ das Format „CSV UTF-8“.',
    noHeader:
      'Sie ist weder ein Backup noch eine Tabelle, die diese App kennt. Ein Tagebuch braucht eine Kopfzeile mit „Datum“ und „Name“, eine Produktliste eine mit „Name“ und „Packungsgröße“.',
    noNameColumn:
      'Sie hat keine Spalte mit den Namen der Lebensmittel. Gib dieser Spalte die Überschrift „Name“.',
    noDateColumn:
      'Sie hat keine Datumsspalte. Gib dieser Spalte die Überschrift „Datum“. Eine Produktliste braucht „Packungsgröße“ und darf keine Spalte „Mahlzeit“ haben.',
    dailyTotals:
      'Sie enthält Tagessummen, aber keine Lebensmittel. Wähle stattdessen die Datei mit den Einträgen oder Portionen.',
    tooLarge: 'Sie ist größer als {{megabytes, number}} MB. Teile sie in kleinere Dateien auf.',
    tooManyRows: 'Sie hat mehr als {{rows, number}} Zeilen. Teile sie in kleinere Dateien auf.',
    tooManyProducts: 'Sie hat mehr als {{products, number}} Produkte. Teile sie in kleinere Dateien auf.',
    rowTooLong:
      'Eine Zeile ist länger als {{characters, number}} Zeichen. Suche nach einem Anführungszeichen ("), das nie geschlossen wird.',
    failed: 'Beim Lesen ist etwas schiefgelaufen. Nichts wurde geändert. Bitte versuche es erneut.',
  },
  noRows: 'Die Datei hat Überschriften, aber keine Lebensmittel zum Importieren.',
  products_one: '{{count, number}} Produkt',
  products_other: '{{count, number}} Produkte',
  prices_one: '{{count, number}} Preis',
  prices_other: '{{count, number}} Preise',
  noCosts: 'Keine Preise in dieser Datei',
  firstRows: 'Die ersten Zeilen',
  notes: {
    knownEntries_one:
      '{{count, number}} Eintrag steht schon in deinem Tagebuch und wird nicht noch einmal hinzugefügt.',
    knownEntries_other:
      '{{count, number}} Einträge stehen schon in deinem Tagebuch und werden nicht noch einmal hinzugefügt.',
    knownProducts_one:
      '{{count, number}} Zeile wiederholt ein Produkt, das du schon hast oder das die Datei schon nennt. Sie ergänzt nur einen neuen Preis.',
    knownProducts_other:
      '{{count, number}} Zeilen wiederholen Produkte, die du schon hast oder die die Datei schon nennt. Sie ergänzen nur neue Preise.',
    planned_one: '{{count, number}} Eintrag ist geplant und zählt, sobald du ihn als gegessen markierst.',
    planned_other:
      '{{count, number}} Einträge sind geplant und zählen, sobald du sie als gegessen markierst.',
    lacking_one: 'Bei {{count, number}} Eintrag fehlt ein Nährwert. Die Summen zählen nur, was bekannt ist.',
    lacking_other:
      'Bei {{count, number}} Einträgen fehlt ein Nährwert. Die Summen zählen nur, was bekannt ist.',
    notFood_one: '{{count, number}} Zeile ist Sport, gelöscht oder eine Summe und wird ausgelassen.',
    notFood_other: '{{count, number}} Zeilen sind Sport, gelöscht oder Summen und werden ausgelassen.',
    nameShortened_one: '{{count, number}} langer Name wird gekürzt.',
    nameShortened_other: '{{count, number}} lange Namen werden gekürzt.',
    costRounded_one:
      '{{count, number}} Betrag hat mehr Nachkommastellen als deine Währung und wird gerundet.',
    costRounded_other:
      '{{count, number}} Beträge haben mehr Nachkommastellen als deine Währung und werden gerundet.',
    barcodeMistyped_one:
      '{{count, number}} Barcode hat eine falsche Prüfziffer und lässt sich vielleicht nicht scannen.',
    barcodeMistyped_other:
      '{{count, number}} Barcodes haben eine falsche Prüfziffer und lassen sich vielleicht nicht scannen.',
    unusedColumns: 'Nicht importierte Spalten: {{columns}}.',
  },
  ask: {
    first: 'Diese Datei lässt sich auf mehrere Arten lesen. Wähle unten, um die Vorschau zu sehen.',
    date: 'Welcher Tag ist {{text}} in Zeile {{line, number}}?',
    number: 'Welche Zahl ist {{text}} in Zeile {{line, number}}?',
    thousands: '{{number}} (Tausender)',
    decimals: 'Etwa {{number}} (Dezimalzahl)',
    currency: 'Diese Datei hat Preise in {{signs}}, dein Tagebuch ist in {{code}}.',
    currencyNote:
      'Es wird nichts umgerechnet. Um die Währung der Datei zu verwenden, ändere sie zuerst in den Einstellungen.',
    keep: 'Beträge übernehmen',
    leaveOut: 'Ohne Preise importieren',
  },
  meals: {
    named_one: 'Mahlzeit für „{{name}}“ ({{count, number}} Zeile)',
    named_other: 'Mahlzeit für „{{name}}“ ({{count, number}} Zeilen)',
    unnamed_one: 'Mahlzeit für {{count, number}} Zeile ohne Angabe',
    unnamed_other: 'Mahlzeit für {{count, number}} Zeilen ohne Angabe',
    byTime: 'Nach Uhrzeit',
    more_one:
      '{{count, number}} seltenere Mahlzeit wird nach Name oder Uhrzeit zugeordnet, sonst den Snacks.',
    more_other:
      '{{count, number}} seltenere Mahlzeiten werden nach Name oder Uhrzeit zugeordnet, sonst den Snacks.',
  },
  problems: {
    title_one: '{{count, number}} unlesbare Zeile wird ausgelassen',
    title_other: '{{count, number}} unlesbare Zeilen werden ausgelassen',
    showAll: 'Alle anzeigen',
    line: 'Zeile {{line, number}}: {{reason}}',
    brokenQuotes: 'Ein Anführungszeichen steht falsch, deshalb läuft diese Zeile in die folgenden hinein.',
    tooManyCells: 'Sie hat mehr Zellen als Überschriften. Setze Text mit Komma in Anführungszeichen.',
    cutOff: 'Die Datei endet mitten in dieser Zeile. Vielleicht wurde sie abgeschnitten.',
    required: '„{{column}}“ ist leer.',
    notANumber: '„{{value}}“ unter „{{column}}“ ist keine Zahl in der Einheit dieser Spalte.',
    negative: '„{{value}}“ unter „{{column}}“ ist kleiner als 0.',
    zero: '„{{column}}“ muss größer als 0 sein.',
    tooPrecise: '„{{value}}“ unter „{{column}}“ hat zu viele Nachkommastellen.',
    tooLarge: '„{{value}}“ unter „{{column}}“ ist zu groß.',
    tooLong: 'Der Text unter „{{column}}“ ist zu lang.',
    notADate: '„{{value}}“ ist kein Datum. Schreibe es wie 2026-12-31.',
    tooFarAhead: '{{value}} liegt weiter in der Zukunft, als das Tagebuch reicht.',
    notYesOrNo: '„{{value}}“ unter „{{column}}“ ist weder „ja“ noch „nein“.',
    notAUnit: '„{{value}}“ unter „{{column}}“ braucht eine Einheit wie g, ml oder Stück.',
    notABarcode: '„{{value}}“ ist kein Barcode mit 8 bis 14 Ziffern.',
    barcodeRounded:
      'Eine Tabellenkalkulation hat den Barcode auf {{value}} gerundet. Formatiere die Spalte als Text und gib ihn erneut ein.',
    needsPieceWeight:
      'Sie mischt Stück mit Gewicht oder Volumen. Dafür ist eine Spalte „grams per piece“ nötig.',
    needsDensity: 'Sie mischt Volumen mit Gewicht oder Stück. Dafür ist eine Spalte „grams per ml“ nötig.',
  },
  result: {
    entries_one: '{{count, number}} Eintrag importiert',
    entries_other: '{{count, number}} Einträge importiert',
    products_one: '{{count, number}} Produkt importiert',
    products_other: '{{count, number}} Produkte importiert',
    prices_one: '{{count, number}} Preis importiert',
    prices_other: '{{count, number}} Preise importiert',
    nothing: '0 Zeilen importiert: Du hast schon alle',
    skipped_one: '{{count, number}} Zeile war nicht lesbar.',
    skipped_other: '{{count, number}} Zeilen waren nicht lesbar.',
    open: 'Ansehen',
  },
  undo: {
    recent: 'Letzte Importe',
    label: '{{name}} rückgängig machen',
    title: 'Import rückgängig machen?',
    text: 'Was {{name}} hinzugefügt hat, wird entfernt, auch Einträge, die du seitdem bearbeitet hast. Produkte, die du verwendet oder bearbeitet hast, bleiben.',
    confirm: 'Entfernen',
    done: 'Import rückgängig gemacht',
    kept_one: 'Import rückgängig gemacht. {{count, number}} Produkt, das du verwendest, bleibt.',
    kept_other: 'Import rückgängig gemacht. {{count, number}} Produkte, die du verwendest, bleiben.',
  },
} as const;
