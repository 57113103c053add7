import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhoto, type PhotoSource } from '@/platform/photos/pick-photo';
import { newId } from '@/store/db/columns';
import { removeUnusedPhotos } from '@/store/products/unused-photos';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Tap } from '@/ui/tap';
import { makeStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { useServices } from '../store/services';
import { Thumbnail } from './thumbnail';

interface Props {
  readonly photoFile: string | null;
  readonly name: string;
  /** The file is written by then, so the form only has to save its name. */
  readonly onChange: (photoFile: string | null) => void;
}

const SIZE = 72;

const useStyles = makeStyles((colors) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.accentSoft,
  },
  preview: { justifyContent: 'center' },
}));

/** When its form closes, it removes the photos that were replaced, never saved, or deleted with their owner. */
export function PhotoField({ photoFile, name, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store, photos } = useServices();
  const [isOpen, setOpen] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<'denied' | 'failed' | null>(null);
  const [held] = useState(() => new Set(photoFile === null ? [] : [photoFile]));

  useEffect(
    () => () => {
      // What cannot be removed now is swept up at the next start.
      if (held.size > 0) removeUnusedPhotos(store, photos, [...held]).catch(() => {});
    },
    [store, photos, held],
  );

  function choose(file: string | null): void {
    onChange(file);
    setOpen(false);
  }

  async function pick(source: PhotoSource): Promise<void> {
    setProblem(null);
    setBusy(true);
    try {
      const picked = await pickPhoto(source);
      if (picked === 'denied') setProblem(picked);
      else if (picked !== 'cancelled') {
        const file = `${newId()}.jpg`;
        held.add(file);
        await photos.write(file, picked);
        choose(file);
      }
    } catch {
      setProblem('failed');
    }
    setBusy(false);
  }

  return (
    <>
      <Tap
        aria-label={t(photoFile ? 'products.photo.change' : 'products.photo.add')}
        style={styles.tile}
        onPress={() => setOpen(true)}
      >
        {photoFile ? (
          <Thumbnail photoFile={photoFile} name={name} size={SIZE} />
        ) : (
          <Icon shape={Camera} tone="accent" size={26} />
        )}
      </Tap>
      {isOpen && (
        <Sheet title={t('products.photo.title')} onClose={() => setOpen(false)}>
          {photoFile && (
            <Row style={styles.preview}>
              <Thumbnail photoFile={photoFile} name={name} size={240} />
            </Row>
          )}
          <Notice tone="danger" text={problem && t(`products.photo.${problem}`)} />
          <Button
            kind="tonal"
            icon={Camera}
            label={t('products.photo.camera')}
            disabled={isBusy}
            onPress={() => pick('camera')}
          />
          <Button
            kind="tonal"
            icon={Images}
            label={t('products.photo.library')}
            disabled={isBusy}
            onPress={() => pick('library')}
          />
          {photoFile && (
            <Button kind="danger" label={t('products.photo.remove')} onPress={() => choose(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}
