import { useState } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { PhotoThumbnail } from '@/features/photos/PhotoThumbnail';
import { PhotoViewer } from '@/features/photos/PhotoViewer';

interface SlipButtonProps {
  url: string;
  label: string;
  shape?: 'small' | 'large';
}

/** A slip's thumbnail, which opens it at full size. */
export function SlipButton({ url, label, shape }: SlipButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} className="self-start">
        <PhotoThumbnail url={url} shape={shape} />
      </Touchable>
      {isOpen && <PhotoViewer url={url} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
