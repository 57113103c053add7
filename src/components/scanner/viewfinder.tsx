import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { codeOf, gtinOfSighting, type Sighting } from '@/domain/barcodes/code';
import { frameAgreement } from '@/domain/barcodes/frame-agreement';
import type { Gtin } from '@/domain/barcodes/gtin';
import { BARCODE_TYPES, holdCamera } from '@/platform/camera';
import { hapticTick } from '@/platform/haptics';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

interface Props {
  /** The code read last. While it stays in view, it is not read again. */
  readonly lastRead: Gtin | null;
  readonly paused: boolean;
  readonly onRead: (gtin: Gtin) => void;
  readonly onFailed: () => void;
}

const SETTINGS = { barcodeTypes: BARCODE_TYPES };

const useStyles = makeStyles((colors) => ({
  box: {
    flexBasis: 340,
    flexShrink: 1,
    minHeight: 120,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.bar,
  },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  target: {
    width: '74%',
    height: '52%',
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: colors.onBar,
    boxShadow: `0 0 0 400px ${colors.scrim}`,
  },
  strip: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.xs },
  again: { flex: 1 },
  torch: { alignItems: 'center' },
}));

export function Viewfinder({ lastRead, paused, onRead, onFailed }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [torch, setTorch] = useState(false);
  useEffect(() => holdCamera(), []);
  const agrees = useRef(frameAgreement());
  // In a browser the camera keeps the first handler that it is given.
  const onSighting = useRef<(sighting: Sighting) => void>(null);
  useEffect(() => {
    onSighting.current = (sighting) => {
      const gtin = gtinOfSighting(sighting);
      if (gtin === null || (paused && gtin !== lastRead)) return;
      if (!agrees.current({ gtin, atMs: performance.now() }) || paused) return;
      hapticTick();
      onRead(gtin);
    };
    return () => {
      onSighting.current = null;
    };
  });
  return (
    <View style={styles.box}>
      <View aria-hidden style={styles.picture}>
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={torch}
          barcodeScannerSettings={SETTINGS}
          onBarcodeScanned={(sighting) => onSighting.current?.(sighting)}
          onCameraReady={() => {
            agrees.current = frameAgreement(lastRead && { gtin: lastRead, atMs: performance.now() });
          }}
          onMountError={onFailed}
        />
        <View style={styles.target} />
      </View>
      <Row style={styles.strip}>
        {lastRead === null ? (
          <Text variant="label" tone="onBar" grow>
            {t('scanner.aim')}
          </Text>
        ) : (
          <Tap style={styles.again} onPress={() => onRead(lastRead)}>
            <Text variant="label" tone="barAccent">
              {t('scanner.again', { digits: codeOf(lastRead).digits })}
            </Text>
          </Tap>
        )}
        <Tap
          role="switch"
          aria-label={t('scanner.torch')}
          aria-checked={torch}
          style={styles.torch}
          onPress={() => setTorch(!torch)}
        >
          <Icon shape={torch ? Flashlight : FlashlightOff} tone={torch ? 'barAccent' : 'onBar'} size={22} />
        </Tap>
      </Row>
    </View>
  );
}
