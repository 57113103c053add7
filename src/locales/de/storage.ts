export const storage = {
  title: 'Deine Daten',
  backup: {
    title: 'Backup',
    text: 'Dein Tagebuch liegt nur auf diesem Gerät. Ein Backup ist eine Datei mit allem, auch den Fotos. Bewahre sie woanders auf.',
    button: 'Backup erstellen',
    working: 'Backup wird erstellt',
    last: 'Letztes Backup: {{day}}',
    never: 'Noch kein Backup',
    made: 'Backup erstellt. Prüfe, ob {{name}} außerhalb dieses Geräts gespeichert ist.',
    failed:
      'Das Backup ließ sich nicht erstellen. Prüfe, ob auf dem Gerät Platz frei ist, und versuche es erneut.',
    tooLarge:
      'Das Backup wäre größer als {{megabytes, number}} MB. Entferne einige Fotos und versuche es erneut.',
  },
  reminder: {
    text: 'Für einen Monat deiner Einträge gibt es kein Backup. Geht dieses Gerät verloren, sind auch sie weg.',
    open: 'Backup erstellen',
    dismiss: 'Später',
  },
  choose: {
    title: 'Wiederherstellen oder importieren',
    text: 'Wähle ein Backup oder eine CSV-Datei aus dieser App, Cronometer, MyFitnessPal oder Lose It. Du siehst den Inhalt, bevor sich etwas ändert.',
    button: 'Datei wählen',
    limits: 'Backups bis {{backup, number}} MB, CSV-Dateien bis {{csv, number}} MB',
    checking: 'Backup wird geprüft',
  },
  refused: {
    foreign:
      'Das ist ein ZIP-Archiv oder eine Arbeitsmappe, kein Backup dieser App. Entpacke die Datei oder speichere sie als CSV und wähle dann die CSV-Datei.',
    cutOff:
      'Diese Datei ist unvollständig: Ihr Ende fehlt. Kopiere oder lade sie erneut. Nichts wurde geändert.',
    damaged: 'Dieses Backup ist beschädigt. Nichts wurde geändert. Versuche ein anderes.',
    newer:
      'Dieses Backup stammt aus einer neueren Version der App. Aktualisiere die App und versuche es erneut.',
    tooLarge:
      'Diese Datei ist zu groß. Ein Backup darf {{packed, number}} MB groß sein, entpackt {{unpacked, number}} MB.',
    unreadable: 'Das ließ sich nicht lesen. Nichts wurde geändert. Bitte versuche es erneut.',
    where: 'Der Fehler liegt in {{part}}.',
  },
  preview: {
    title: 'Dein Tagebuch ersetzen?',
    madeAt: 'Stand: {{day}}, {{time}}',
    before: 'Jetzt',
    after: 'Danach',
    spoken: '{{name}}: jetzt {{before}}, nach dem Wiederherstellen {{after}}',
    entries: 'Einträge',
    products: 'Produkte',
    recipes: 'Rezepte',
    trips: 'Einkäufe',
    firstDay: 'Erster Tag',
    lastDay: 'Letzter Tag',
    currencyCode: 'Währung',
    none: 'Keiner',
    empty: 'Dieses Backup ist leer: Es hat weder Einträge noch Produkte.',
    older: 'Dieses Backup ist älter als dein Tagebuch, das bis {{day}} reicht.',
    lost_one: '{{count, number}} deiner jetzigen Einträge fehlt darin und wird entfernt.',
    lost_other: '{{count, number}} deiner jetzigen Einträge fehlen darin und werden entfernt.',
    safety:
      'Vorher wird eine Sicherheitskopie des jetzigen Stands gespeichert. Du kannst das also rückgängig machen.',
    button: 'Wiederherstellen',
    working: 'Wird wiederhergestellt',
  },
  restored: {
    title_one: '{{count, number}} Eintrag wiederhergestellt',
    title_other: '{{count, number}} Einträge wiederhergestellt',
    text: 'Der vorherige Stand liegt unten als Sicherheitskopie.',
    open: 'Zum Tagebuch',
    undoing: 'Tagebuch wird zurückgeholt',
    undone: 'Dein Tagebuch ist wieder wie vorher',
  },
  copies: {
    title: 'Kopien auf diesem Gerät',
    text: 'Die App bewahrt sie für den Fall eines Versehens auf. Sie gehen mit dem Gerät verloren und ersetzen kein Backup.',
    name: '{{day}}, {{time}}',
    daily: 'Tägliche Kopie',
    upgrade: 'Vor einem App-Update',
    restore: 'Sicherheitskopie',
  },
  erase: {
    row: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    text: 'Alle Einträge, Produkte, Rezepte, Fotos und Einstellungen werden von diesem Gerät entfernt, auch die Kopien der App. Das lässt sich nicht rückgängig machen. Anderswo gespeicherte Backups bleiben.',
    word: 'LÖSCHEN',
    field: 'Gib zur Bestätigung {{word}} ein',
    wrongWord: 'Gib das Wort {{word}} ein.',
    confirm: 'Alles löschen',
    working: 'Wird gelöscht',
    done: 'Alles wurde gelöscht',
    unfinished:
      'Dein Tagebuch ist gelöscht, aber einige Dateien ließen sich noch nicht entfernen. Versuche es erneut, sonst holt die App es beim nächsten Start nach.',
  },
  startup: {
    elsewhere: {
      title: 'Dein Tagebuch ist in einem anderen Tab offen',
      text: 'Es kann nur in einem Tab offen sein. Schließe den anderen Tab oder hole das Tagebuch hierher.',
    },
    taken: {
      title: 'Dein Tagebuch ist jetzt in einem anderen Tab',
      text: 'Alles, was du hier gespeichert hast, ist auch dort.',
    },
    takeOver: 'Hier verwenden',
    newer: {
      title: 'Dieses Tagebuch braucht eine neuere App',
      text: 'Es wurde zuletzt mit einer neueren Version von Food Cost Tracker geöffnet. Aktualisiere die App, um weiterzumachen. Nichts wurde geändert.',
    },
    noStorage: {
      title: 'Die App erreicht ihre Dateien nicht',
      text: 'Nichts wurde geändert. Verlasse im Browser den privaten Modus und erlaube dieser Website, Daten zu speichern. Öffne die App dann erneut.',
    },
    broken: {
      title: 'Dein Tagebuch lässt sich nicht öffnen',
      text: 'Nichts wurde geändert oder entfernt. Falls der Gerätespeicher voll ist, schaffe Platz und versuche es erneut.',
    },
    missing: {
      title: 'Dein Tagebuch fehlt',
      text: 'Die App hat noch eigene Kopien davon. Wähle eine, um weiterzumachen.',
    },
    copies: 'Zu einer Kopie zurückkehren',
    useCopy: {
      title: 'Zu dieser Kopie zurückkehren?',
      text: 'Dein Tagebuch erhält den Stand vom {{day}}, {{time}}. Die Datei, die sich nicht öffnen lässt, bleibt auf diesem Gerät.',
      confirm: 'Diese Kopie verwenden',
      failed: 'Diese Kopie ließ sich nicht verwenden. Versuche eine andere oder schaffe Platz.',
    },
    afresh: {
      button: 'Mit leerem Tagebuch starten',
      title: 'Mit leerem Tagebuch starten?',
      text: 'Danach kannst du in den Einstellungen ein Backup wiederherstellen. Die Datei, die sich nicht öffnen lässt, bleibt auf diesem Gerät.',
      confirm: 'Leer starten',
    },
    saveFile: 'Tagebuch-Datei speichern',
    saveFailed: 'Die Datei ließ sich nicht speichern.',
  },
} as const;
