export const scanner = {
  aim: 'Point the camera at a barcode',
  again: 'Use {{digits}} again',
  torch: 'Torch',
  starting: 'Starting the camera',
  typeCode: 'Type a barcode',
  find: 'Find',
  notABarcode: 'A barcode has 8 to 14 digits.',
  denied: {
    title: 'Camera access is off',
    text: 'The camera is needed to read barcodes, and nothing it sees leaves this device. Allow it in your settings, or type the digits below.',
  },
  failed: {
    title: 'The camera did not start',
    text: 'Another app may be using it. Try again, or type the digits below.',
  },
  openSettings: 'Open settings',
  browserSettings: 'In a browser, allow the camera through the icon beside the address. Then try again.',
  enterManually: 'Enter manually',
  weighed: {
    title_one: 'Is it this product?',
    title_other: 'Is it one of these?',
    text: 'The label has the same item number, but shops reuse these numbers.',
    yes: 'Yes, {{name}}',
    no: 'No, a new product',
  },
} as const;
