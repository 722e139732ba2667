import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useRef, useState } from 'react';
import { photoFromBase64, type Photo } from '../../utils/photo';
import { Button } from '../ui/Button';
import { Question } from '../ui/Question';
import { Viewfinder } from './Viewfinder';

/** The app cannot shrink a picture, so it is taken small. Every iPhone has this size, and Android takes its nearest. */
const PICTURE_SIZE = '640x480';

interface Props {
  label: string;
  onPhoto(photo: Photo): void;
}

export function PhotoButton({ label, onPhoto }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="outline" icon="camera" label={label} onPress={() => setOpen(true)} />
      {open && <PhotoSheet onPhoto={onPhoto} onClose={() => setOpen(false)} />}
    </>
  );
}

function PhotoSheet({ onPhoto, onClose }: Pick<Props, 'onPhoto'> & { onClose(): void }) {
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'taking' | 'failed'>('starting');

  async function take() {
    setState('taking');
    try {
      const picture = await camera.current?.takePictureAsync({ base64: true, quality: 0.8 });
      if (!picture?.base64) return setState('failed');
      new File(picture.uri).delete();
      onPhoto(photoFromBase64(picture.base64));
      onClose();
    } catch {
      setState('failed');
    }
  }

  return (
    <Question
      title="The wearer's photo"
      body="Only the family can see it."
      confirm="Take photo"
      busy={state === 'taking'}
      disabled={state === 'starting'}
      problem={state === 'failed' ? 'The photo could not be taken. Try again.' : null}
      onConfirm={take}
      onCancel={onClose}
    >
      <Viewfinder
        ref={camera}
        otherwise="The watch works just as well without a photo."
        pictureSize={PICTURE_SIZE}
        onCameraReady={() => setState('ready')}
      />
    </Question>
  );
}
