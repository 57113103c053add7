/** What the phone shows by itself, perhaps before the app has ever run. These are built into the app. */
export interface SystemTexts {
  readonly cameraPermission: string;
  readonly photosPermission: string;
  readonly widgetName: string;
  readonly widgetDescription: string;
  readonly widgetNotStarted: string;
}

export const SYSTEM_TEXTS: Readonly<Record<string, SystemTexts> & { en: SystemTexts }> = {
  en: {
    cameraPermission:
      'The camera scans barcodes and takes photos of your products. The app sends them nowhere.',
    photosPermission: 'The photo you choose is shown with your product. The app sends it nowhere.',
    widgetName: 'Food budget',
    widgetDescription: 'What today’s food has cost, and what is left of your budget.',
    widgetNotStarted: 'Open the app to start',
  },
  de: {
    cameraPermission:
      'Die Kamera scannt Barcodes und fotografiert deine Produkte. Die App sendet nichts davon weiter.',
    photosPermission: 'Das gewählte Foto wird bei deinem Produkt angezeigt. Die App sendet es nicht weiter.',
    widgetName: 'Essensbudget',
    widgetDescription: 'Was dein Essen heute gekostet hat und was vom Budget übrig ist.',
    widgetNotStarted: 'Öffne die App, um zu starten',
  },
  fr: {
    cameraPermission:
      'L’appareil photo lit les codes-barres et photographie vos produits. L’app n’envoie rien.',
    photosPermission: 'La photo choisie s’affiche avec votre produit. L’app ne l’envoie nulle part.',
    widgetName: 'Budget repas',
    widgetDescription: 'Le coût de vos repas du jour et ce qu’il reste de votre budget.',
    widgetNotStarted: 'Ouvrez l’app pour commencer',
  },
  es: {
    cameraPermission: 'La cámara lee códigos de barras y fotografía tus productos. La app no envía nada.',
    photosPermission: 'La foto que elijas se muestra con tu producto. La app no la envía a ningún sitio.',
    widgetName: 'Gasto en comida',
    widgetDescription: 'Lo que ha costado la comida de hoy y lo que queda de tu presupuesto.',
    widgetNotStarted: 'Abre la app para empezar',
  },
};
