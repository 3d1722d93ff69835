import { useState } from 'react';

import { MenuSheet } from '@/components/feedback/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import { useWording } from '@/providers/WordingProvider';

import { PhotoThumbnail, type photoShapes } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoPicker, type PhotoPicking } from './use-photo-picker';

interface PhotoButtonProps extends PhotoPicking {
  /** What the photo is of: "Photo", "Slip". */
  label: string;
  value: string | null;
  shape?: keyof typeof photoShapes;
}

/** A form's photo. A tap offers to take, choose, view or remove it. */
export function PhotoButton({ label, value, shape, ...picking }: PhotoButtonProps) {
  const { t } = useWording();
  const [open, setOpen] = useState<'menu' | 'viewer' | null>(null);
  const pick = usePhotoPicker(picking);
  const close = () => setOpen(null);
  const hasPhoto = value !== null;

  return (
    <>
      <Touchable
        aria-label={t(hasPhoto ? 'contacts.changePhoto' : 'contacts.addPhoto', { label })}
        onPress={() => setOpen('menu')}
      >
        <PhotoThumbnail url={value} shape={shape} />
      </Touchable>
      {open === 'menu' && (
        <MenuSheet
          title={label}
          onClose={close}
          items={[
            hasPhoto && {
              title: t('contacts.viewPhoto'),
              icon: 'arrow-expand',
              onPress: () => setOpen('viewer'),
            },
            {
              title: t('contacts.takePhoto'),
              icon: 'camera-outline',
              onPress: () => pick('camera'),
            },
            {
              title: t('contacts.pickPhoto'),
              icon: 'image-outline',
              onPress: () => pick('gallery'),
            },
            hasPhoto && {
              title: t('contacts.removePhoto'),
              icon: 'trash-can-outline',
              tone: 'red',
              onPress: () => picking.onChange(null),
            },
          ]}
        />
      )}
      {open === 'viewer' && hasPhoto && <PhotoViewer url={value} title={label} onClose={close} />}
    </>
  );
}
