import { Mutex } from 'async-mutex';
import { Refusal } from '../../1-base/http/refusal.js';

const SIDE_PX = 288;
/** A small file can unfold into a huge picture, and this process also carries the alarms. */
const MAX_PIXELS = 51_000_000;
const DECODERS = ['Jpeg', 'Png', 'Webp'].map(format => `VipsForeignLoad${format}Buffer`);

/** Loaded with the first photo, so that a server which never gets one starts as fast as it can. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  sharp.cache(false);
  return sharp;
}

let loading: ReturnType<typeof loadSharp> | undefined;
const decoder = new Mutex();

async function redraw(upload: Buffer): Promise<Buffer> {
  const sharp = await (loading ??= loadSharp());
  try {
    return await sharp(upload, { limitInputPixels: MAX_PIXELS, failOn: 'error', autoOrient: true })
      .resize(SIDE_PX, SIDE_PX)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    const message = 'That is not a whole JPEG, PNG or WebP photo of up to 50 megapixels.';
    throw new Refusal('invalid_input', message, 'photo');
  }
}

/**
 * A small upright square JPEG made from the pixels alone, so a GPS position in the upload is gone.
 * One at a time, since the decoder shares its threads with DNS look-ups for outgoing alerts.
 */
export function toPortrait(upload: Buffer): Promise<Buffer> {
  return decoder.runExclusive(() => redraw(upload));
}
