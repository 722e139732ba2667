import { MAX_PHOTO_BYTES, type Watch } from '@family-sos/contract';
import { Controller, Req, StreamableFile } from '@nestjs/common';
import type { Request } from 'express';
import { readRawBody } from '../../1-base/http/raw-body.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { Photos } from './photos.service.js';
import { toPortrait } from './portrait.js';
import { WatchViews } from './watch-views.service.js';

@Controller()
export class PhotosController {
  constructor(
    private readonly photos: Photos,
    private readonly views: WatchViews,
  ) {}

  @Route('GET watches/:watchId/photo')
  async read(@CurrentCaller() { watchId }: Caller): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.read(watchId), { type: 'image/jpeg' });
  }

  @Route('PUT watches/:watchId/photo')
  async replace(@CurrentCaller() caller: Caller, @Req() request: Request): Promise<Watch> {
    const upload = await readRawBody(request, MAX_PHOTO_BYTES).catch(() => {
      throw new Refusal('invalid_input', 'The photo did not arrive whole. Try again.', 'photo');
    });
    if (!upload) {
      throw new Refusal('too_large', `Use a photo of up to ${MAX_PHOTO_BYTES / 1e6} MB.`, 'photo');
    }
    await this.photos.replace(caller, await toPortrait(upload));
    return this.views.read(caller.userId, caller.watchId);
  }

  @Route('DELETE watches/:watchId/photo')
  remove(@CurrentCaller() caller: Caller): Promise<void> {
    return this.photos.replace(caller, null);
  }
}
