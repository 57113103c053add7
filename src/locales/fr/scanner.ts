export const scanner = {
  aim: 'Visez un code-barres',
  again: 'Réutiliser {{digits}}',
  torch: 'Lampe',
  starting: 'Démarrage de l’appareil photo',
  typeCode: 'Saisir le code',
  find: 'Chercher',
  notABarcode: 'Un code-barres compte 8 à 14 chiffres.',
  denied: {
    title: 'Pas d’accès à l’appareil photo',
    text: 'L’appareil photo sert à lire les codes-barres, et aucune image ne quitte cet appareil. Autorisez-le dans vos réglages, ou saisissez les chiffres ci-dessous.',
  },
  failed: {
    title: 'L’appareil photo n’a pas démarré',
    text: 'Une autre app l’utilise peut-être. Réessayez, ou saisissez les chiffres ci-dessous.',
  },
  openSettings: 'Ouvrir les réglages',
  browserSettings:
    'Dans un navigateur, autorisez la caméra avec l’icône à côté de l’adresse, puis réessayez.',
  enterManually: 'Saisir à la main',
  weighed: {
    title_one: 'Est-ce ce produit ?',
    title_other: 'Est-ce l’un de ceux-ci ?',
    text: 'L’étiquette porte le même numéro d’article, mais les magasins réutilisent ces numéros.',
    yes: 'Oui, {{name}}',
    no: 'Non, un nouveau produit',
  },
} as const;
