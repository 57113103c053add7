import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { photoUri } from '@/platform/photos';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { useServices } from '../store/services';

interface Props {
  readonly photoFile: string | null;
  /** Its initial stands in where there is no photo. */
  readonly name: string;
  readonly size?: number;
}

const useStyles = makeStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
}));

/** A restored backup may name a photo that is not there, which is no error. */
function usePhotoUri(photoFile: string | null): string | null {
  const { photos } = useServices();
  const [found, setFound] = useState<{ photoFile: string; uri: string | null } | null>(null);
  useEffect(() => {
    let isWanted = true;
    if (photoFile !== null) {
      void photoUri(photos, photoFile)
        .catch(() => null)
        .then((uri) => isWanted && setFound({ photoFile, uri }));
    }
    return () => {
      isWanted = false;
    };
  }, [photos, photoFile]);
  return found?.photoFile === photoFile ? found.uri : null;
}

export function Thumbnail({ photoFile, name, size = 44 }: Props): ReactNode {
  const styles = useStyles();
  const uri = usePhotoUri(photoFile);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {uri === null ? (
        <Text variant="heading" tone="quiet" allowFontScaling={false}>
          {Array.from(name.trim())[0]?.toUpperCase()}
        </Text>
      ) : (
        // Android would otherwise hold every photo of a list at its full size.
        <Image testID="photo" source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
