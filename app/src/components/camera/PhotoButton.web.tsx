import { toast } from '../../services/toast';
import type { Photo } from '../../utils/photo';
import { Button } from '../ui/Button';
import type * as Phone from './PhotoButton';

const SHORT_SIDE_PX = 480;

async function shrink(file: File): Promise<Photo> {
  const picture = await createImageBitmap(file);
  const scale = SHORT_SIDE_PX / Math.min(picture.width, picture.height);
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = SHORT_SIDE_PX;
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, SHORT_SIDE_PX, SHORT_SIDE_PX);
  pen.imageSmoothingQuality = 'high';
  const [width, height] = [picture.width * scale, picture.height * scale];
  pen.drawImage(picture, (SHORT_SIDE_PX - width) / 2, (SHORT_SIDE_PX - height) / 2, width, height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

/** The preview takes a picture from a file, and makes it as small as a phone's camera would. */
export const PhotoButton: typeof Phone.PhotoButton = ({ label, onPhoto }) => {
  function choose() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => {
      const file = input.files?.[0];
      if (file) shrink(file).then(onPhoto, () => toast('Choose a JPEG, PNG or WebP picture.'));
    };
    input.click();
  }
  return <Button kind="outline" icon="camera" label={label} onPress={choose} />;
};
