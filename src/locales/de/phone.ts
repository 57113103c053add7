export const phone = {
  update: { ready: 'Eine neue Version ist bereit.', restart: 'Neu laden' },
  widget: {
    ofBudget: 'von {{budget}}',
    noBudget: 'Kein Budget',
    onlyLeft: 'Nur noch {{amount}}',
    ring: { left: 'übrig', over: 'zu viel', spent: 'heute' },
  },
  widgets: {
    title: 'Widgets',
    intro:
      'Sieh die heutigen Kosten, ohne die App zu öffnen. Ein Tipp auf das Widget öffnet den heutigen Tag.',
    small: 'Klein',
    medium: 'Mittel',
    lockScreen: 'Sperrbildschirm',
    phonesOnly: 'Widgets gibt es in den Apps für iPhone und Android. Ein Browser kann sie nicht hinzufügen.',
    addToHome: 'Zum Home-Bildschirm hinzufügen',
    addToLock: 'Zum Sperrbildschirm hinzufügen',
    iosHome:
      'Halte eine freie Stelle des Home-Bildschirms gedrückt. Tippe auf „Bearbeiten“ oder +, dann auf „Widget hinzufügen“. Suche nach Food Cost und streiche zur gewünschten Größe.',
    iosLock:
      'Halte den Sperrbildschirm gedrückt und tippe auf „Anpassen“. Tippe auf den Bereich unter der Uhr und wähle Food Cost. Soll der Betrag bis zum Entsperren verborgen bleiben, deaktiviere die Sperrbildschirm-Widgets in den Einstellungen unter „Face ID & Code“.',
    androidHome:
      'Halte eine freie Stelle des Startbildschirms gedrückt und tippe auf „Widgets“. Suche Food Cost Tracker und ziehe die gewünschte Größe an ihren Platz.',
    androidUpdates:
      'Android aktualisiert Widgets nur ab und zu, deshalb zeigt jedes sein Datum. Der neue Tag erscheint mit der ersten Aktualisierung nach Mitternacht.',
  },
  privacy: {
    title: 'Datenschutz',
    toData: 'Backup oder Export',
    stays: {
      title: 'Dein Tagebuch bleibt auf diesem Gerät',
      text: 'Es gibt kein Konto, keinen Server, keine Werbung und keine Analyse. Der Entwickler erhält nichts. Suchbegriffe und Barcodes werden in Listen nachgeschlagen, die zur App gehören.',
    },
    network: {
      title: 'Nichts wird gesendet',
      ios: 'Die App baut keine Netzwerkverbindung auf. Das kannst du im App-Datenschutzbericht des iPhones prüfen.',
      android:
        'Die App hat keine Berechtigung für das Internet, also blockiert Android selbst jede Verbindung.',
      web: 'Die App lädt ihre eigenen Dateien von der Adresse, die du geöffnet hast, und weist deinen Browser an, Verbindungen zu allen anderen zu blockieren.',
    },
    camera: {
      title: 'Kamera und Fotos',
      text: 'Die Kamera ist nur an, während du scannst oder fotografierst. Aus deiner Mediathek sieht die App nur das Bild, das du auswählst, und speichert es ohne Standort.',
    },
    backups: {
      title: 'Backups',
      ios: 'Wenn du dieses iPhone in iCloud oder auf einem Computer sicherst, sind dein Tagebuch und deine Fotos Teil dieses Backups.',
      android:
        'Ist das Backup deines Handys Ende-zu-Ende-verschlüsselt, enthält es dein Tagebuch ohne Fotos. Andernfalls bleibt die App außen vor. Beim direkten Umzug auf ein neues Handy kommen auch die Fotos mit.',
      web: 'Dieser Browser hat die einzige Kopie. Wenn du seine Websitedaten löschst, ist sie weg. Erstelle ab und zu ein Backup.',
    },
    widgets: {
      title: 'Widgets',
      ios: 'Widgets enthalten die heutigen Summen und dein Budget, nie die Namen von Lebensmitteln. Wer deinen Bildschirm sieht, kann sie lesen.',
      android:
        'Widgets enthalten die heutigen Summen und dein Budget, nie die Namen von Lebensmitteln. Ein Widget auf dem Startbildschirm ist ein Bild, das andere Apps auf diesem Handy lesen können.',
    },
    erasing: {
      title: 'Mitnehmen oder löschen',
      text: 'Backups und CSV-Dateien, die du erstellst, sind nicht verschlüsselt und gehen nur dorthin, wohin du sie schickst. „Alle Daten löschen“ in den Einstellungen entfernt alles, was die App auf diesem Gerät speichert. Anderswo gespeicherte Dateien und die Backups des Geräts erreicht sie nicht.',
    },
  },
} as const;
