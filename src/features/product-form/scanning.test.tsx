import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import { productLookup } from '@/components/reference/product-lookup';
import { quantityOf } from '@/domain/amounts/quantity';
import { padToGtin } from '@/domain/barcodes/gtin';
import { fixtureLookup, missingLookup, throwingLookup } from '@test/support/fake-lookups';
import { addProduct } from '@test/support/foods';
import { renderApp, setAppState } from '@test/support/render-app';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  const { fn } = jest.requireActual('jest-mock');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    Camera: { getCameraPermissionsAsync: fn(), requestCameraPermissionsAsync: fn() },
  };
});
jest.mock('expo-haptics', () => ({ impactAsync: jest.requireActual('jest-mock').fn(async () => {}) }));

const CODE = '4006381333931';
const find = jest.spyOn(productLookup, 'find');

function setPermission(granted) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
}

beforeEach(() => {
  find.mockReset().mockImplementation(missingLookup.find);
  impactAsync.mockClear();
  Camera.requestCameraPermissionsAsync.mockClear();
  setPermission(true);
});

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));
const camera = () => screen.findByTestId('camera', { includeHiddenElements: true });
const frame = async (data, type = 'ean13') => fireEvent(await camera(), 'barcodeScanned', { data, type });

async function openScanner(seed) {
  await renderApp({ seed });
  await press('Scan');
}

async function scan(data, type) {
  await frame(data, type);
  await frame(data, type);
}

test('4. Known barcode', async () => {
  await openScanner(({ store }) => addProduct(store, {}, { barcode: padToGtin(CODE) }));
  await press('Torch', 'switch');
  expect((await camera()).props.enableTorch).toBe(true);
  await frame('5000112637922');
  await frame(CODE);
  expect(impactAsync).not.toHaveBeenCalled();
  await frame(CODE);
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('100');
  expect(screen.getByRole('heading', { name: 'Pasta' })).toBeOnTheScreen();

  // Another pack that passes the camera does not replace the open sheet.
  await scan('5000112637922');
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(find).not.toHaveBeenCalled();
});

test.each([
  ['finds nothing', missingLookup],
  ['throws', throwingLookup],
])('5. Unknown barcode, offline: the lookup %s', async (_, lookup) => {
  find.mockImplementation(lookup.find);
  await openScanner();
  await scan(CODE);
  expect(await screen.findByText('Offline — enter details manually')).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(CODE);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('6. Camera denied', async () => {
  setPermission(false);
  await openScanner();
  expect(await screen.findByText(/The camera is needed to read barcodes/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Enter manually' })).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await setAppState('active');
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  setPermission(true);
  await setAppState('active');
  expect(await camera()).toBeTruthy();
});

test('a listed product needs only its price, and goes on to its quantity sheet', async () => {
  const oats = {
    name: 'Oats',
    servingSize: 40,
    packageSize: quantityOf(500, 'g'),
    kcalPer100: 375,
    fatPer100: 2.4,
  };
  find.mockImplementation(fixtureLookup({ '042100005264': { ...oats, energyIsEstimate: true } }).find);
  await openScanner();
  await scan('04252614', 'upc_e');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Oats');
  expect(screen.getByLabelText('Fat')).toHaveDisplayValue('2.4');
  expect(screen.getByLabelText('Protein')).toHaveDisplayValue('');
  expect(screen.getByText(/The energy is an estimate/)).toBeOnTheScreen();
  await userEvent.type(screen.getByLabelText('Package price'), '2.50', { submitEditing: true });

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('40');
  await press('Add');
  expect(await screen.findByTestId('entry')).toHaveTextContent(/Oats.*150 kcal.*\$0\.20/);
});
