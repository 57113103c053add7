export const scanner = {
  aim: 'Richte die Kamera auf einen Barcode',
  again: '{{digits}} erneut verwenden',
  torch: 'Licht',
  starting: 'Kamera startet',
  typeCode: 'Barcode eintippen',
  find: 'Suchen',
  notABarcode: 'Ein Barcode hat 8 bis 14 Ziffern.',
  denied: {
    title: 'Kein Zugriff auf die Kamera',
    text: 'Die Kamera liest nur Barcodes, und kein Bild verlässt dieses Gerät. Erlaube den Zugriff in den Einstellungen oder tippe unten die Ziffern ein.',
  },
  failed: {
    title: 'Die Kamera startet nicht',
    text: 'Vielleicht nutzt eine andere App sie gerade. Versuche es erneut oder tippe unten die Ziffern ein.',
  },
  openSettings: 'Einstellungen öffnen',
  browserSettings:
    'Im Browser erlaubst du die Kamera über das Symbol neben der Adresse. Versuche es dann erneut.',
  enterManually: 'Selbst eingeben',
  weighed: {
    title_one: 'Ist es dieses Produkt?',
    title_other: 'Ist es eines davon?',
    text: 'Das Etikett hat dieselbe Artikelnummer, aber Läden vergeben diese Nummern mehrfach.',
    yes: 'Ja, {{name}}',
    no: 'Nein, ein neues Produkt',
  },
} as const;
