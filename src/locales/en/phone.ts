export const phone = {
  update: { ready: 'A new version is ready.', restart: 'Reload' },
  widget: {
    ofBudget: 'of {{budget}}',
    noBudget: 'No budget set',
    onlyLeft: 'Only {{amount}} left',
    ring: { left: 'left', over: 'over', spent: 'spent' },
  },
  widgets: {
    title: 'Widgets',
    intro: 'See today’s spending without opening the app. A tap on a widget opens today.',
    small: 'Small',
    medium: 'Medium',
    lockScreen: 'Lock Screen',
    phonesOnly: 'Widgets come with the iPhone and Android apps. A browser cannot add them.',
    addToHome: 'Add one to your Home Screen',
    addToLock: 'Add one to your Lock Screen',
    iosHome:
      'Touch and hold an empty part of the Home Screen. Tap Edit or +, then Add Widget. Search for Food Cost and swipe to the size you want.',
    iosLock:
      'Touch and hold the Lock Screen and tap Customize. Tap the space below the clock and choose Food Cost. To hide the amount until you unlock, turn off Lock Screen Widgets in Settings, under Face ID & Passcode.',
    androidHome:
      'Touch and hold an empty part of the home screen and tap Widgets. Find Food Cost Tracker and drag the size you want into place.',
    androidUpdates:
      'Android refreshes widgets only now and then, so each shows its date. The new day appears at the first refresh after midnight.',
  },
  privacy: {
    title: 'Privacy',
    toData: 'Back up or export',
    stays: {
      title: 'Your diary stays on this device',
      text: 'There is no account, no server, no advertising and no analytics. The developer receives nothing. Searches and barcodes are looked up in lists that come with the app.',
    },
    network: {
      title: 'Nothing is sent',
      ios: 'The app makes no network connection. You can check this in the iPhone’s App Privacy Report.',
      android: 'The app has no permission to use the internet, so Android itself blocks any connection.',
      web: 'The app loads its own files from the address you opened, and tells your browser to block connections to any other.',
    },
    camera: {
      title: 'Camera and photos',
      text: 'The camera is on only while you scan or take a photo. Of your photo library, the app sees just the picture you choose, and keeps it without its location.',
    },
    backups: {
      title: 'Backups',
      ios: 'If you back up this iPhone to iCloud or a computer, your diary and photos are part of that backup.',
      android:
        'If your phone’s backup is end-to-end encrypted, it includes your diary, without photos. Otherwise the app stays out of it. A direct transfer to a new phone takes the photos too.',
      web: 'This browser holds the only copy, and clearing its site data removes it. Make a backup now and then.',
    },
    widgets: {
      title: 'Widgets',
      ios: 'Widgets hold today’s totals and your budget, never the names of foods. Anyone who sees your screen can read them.',
      android:
        'Widgets hold today’s totals and your budget, never the names of foods. A widget on your home screen is a picture that other apps on this phone are able to read.',
    },
    erasing: {
      title: 'Taking it with you, or erasing it',
      text: 'A backup or CSV file that you make is not encrypted, and goes only where you send it. “Erase all data” in Settings removes everything the app keeps on this device. It cannot reach files you saved elsewhere, or the device’s own backups.',
    },
  },
} as const;
