import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { useIsNarrow } from '@/ui/room';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

const WAYS = [
  { way: 'search', label: 'searchFoods', icon: Search },
  { way: 'scan', label: 'scan', icon: ScanBarcode },
  { way: 'quickAdd', label: 'quickAdd', icon: Zap },
] as const;

export type LogWay = (typeof WAYS)[number]['way'];

const useStyles = makeStyles((colors, fontScale) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: fontScale > 1.15 ? 'wrap' : 'nowrap',
    paddingHorizontal: space.sm,
    borderRadius: 26,
    backgroundColor: colors.bar,
  },
  way: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '24%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 52,
    borderRadius: 26,
    paddingHorizontal: 6,
  },
  label: { flexShrink: 1 },
}));

/** The three ways to log, under the thumb. */
export const LogBar = memo(function LogBar({ onLog }: { onLog: (way: LogWay) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasRoomForIcons = !useIsNarrow();
  return (
    <View style={styles.bar}>
      {WAYS.map(({ way, label, icon }) => (
        <Tap key={way} style={styles.way} onPress={() => onLog(way)}>
          {hasRoomForIcons && <Icon shape={icon} tone="barAccent" size={18} />}
          <Text variant="label" tone="onBar" center maxFontSizeMultiplier={1.5} style={styles.label}>
            {t(`diary.${label}`)}
          </Text>
        </Tap>
      ))}
    </View>
  );
});
