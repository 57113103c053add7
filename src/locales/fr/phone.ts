export const phone = {
  update: { ready: 'Une nouvelle version est prête.', restart: 'Recharger' },
  widget: {
    ofBudget: 'sur {{budget}}',
    noBudget: 'Aucun budget',
    onlyLeft: 'Plus que {{amount}}',
    ring: { left: 'restant', over: 'de trop', spent: 'dépensé' },
  },
  widgets: {
    title: 'Widgets',
    intro: 'Voyez les dépenses du jour sans ouvrir l’app. Touchez un widget pour ouvrir la journée.',
    small: 'Petit',
    medium: 'Moyen',
    lockScreen: 'Écran verrouillé',
    phonesOnly:
      'Les widgets sont fournis avec les apps iPhone et Android. Un navigateur ne peut pas en ajouter.',
    addToHome: 'Ajouter à l’écran d’accueil',
    addToLock: 'Ajouter à l’écran verrouillé',
    iosHome:
      'Maintenez le doigt sur une zone vide de l’écran d’accueil. Touchez Modifier ou +, puis Ajouter un widget. Cherchez Food Cost et balayez jusqu’à la taille voulue.',
    iosLock:
      'Maintenez le doigt sur l’écran verrouillé et touchez Personnaliser. Touchez la zone sous l’heure et choisissez Food Cost. Pour masquer le montant jusqu’au déverrouillage, désactivez les widgets de l’écran verrouillé dans Réglages, sous Face ID et code.',
    androidHome:
      'Appuyez longuement sur une zone vide de l’écran d’accueil, puis sur Widgets. Cherchez Food Cost Tracker et faites glisser la taille voulue à sa place.',
    androidUpdates:
      'Android n’actualise les widgets que de temps en temps, c’est pourquoi chacun affiche sa date. Le nouveau jour apparaît à la première actualisation après minuit.',
  },
  privacy: {
    title: 'Confidentialité',
    toData: 'Sauvegarder ou exporter',
    stays: {
      title: 'Votre journal reste sur cet appareil',
      text: 'Il n’y a ni compte, ni serveur, ni publicité, ni mesure d’audience. Le développeur ne reçoit rien. Les recherches et les codes-barres sont consultés dans des listes fournies avec l’app.',
    },
    network: {
      title: 'Rien n’est envoyé',
      ios: 'L’app n’établit aucune connexion réseau. Vous pouvez le vérifier dans le rapport de confidentialité des apps de l’iPhone.',
      android:
        'L’app n’a pas l’autorisation d’utiliser Internet : Android bloque donc lui-même toute connexion.',
      web: 'L’app charge ses propres fichiers depuis l’adresse que vous avez ouverte, et demande à votre navigateur de bloquer toute autre connexion.',
    },
    camera: {
      title: 'Appareil photo et photos',
      text: 'L’appareil photo n’est actif que pendant un scan ou une prise de vue. De votre photothèque, l’app ne voit que l’image choisie, et la conserve sans sa localisation.',
    },
    backups: {
      title: 'Sauvegardes',
      ios: 'Si vous sauvegardez cet iPhone sur iCloud ou sur un ordinateur, votre journal et vos photos font partie de cette sauvegarde.',
      android:
        'Si la sauvegarde de votre téléphone est chiffrée de bout en bout, elle inclut votre journal, sans les photos. Sinon, l’app en est exclue. Un transfert direct vers un nouveau téléphone emporte aussi les photos.',
      web: 'Ce navigateur détient l’unique copie, et effacer les données du site la supprime. Faites une sauvegarde de temps en temps.',
    },
    widgets: {
      title: 'Widgets',
      ios: 'Les widgets contiennent les totaux du jour et votre budget, jamais le nom des aliments. Quiconque voit votre écran peut les lire.',
      android:
        'Les widgets contiennent les totaux du jour et votre budget, jamais le nom des aliments. Un widget sur l’écran d’accueil est une image que d’autres apps de ce téléphone peuvent lire.',
    },
    erasing: {
      title: 'Tout emporter ou tout effacer',
      text: 'Une sauvegarde ou un fichier CSV que vous créez n’est pas chiffré et ne va que là où vous l’envoyez. « Effacer toutes les données », dans les réglages, supprime tout ce que l’app conserve sur cet appareil. Les fichiers enregistrés ailleurs et les sauvegardes de l’appareil sont hors de sa portée.',
    },
  },
} as const;
