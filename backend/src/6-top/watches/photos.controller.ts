import { MAX_PHOTO_BYTES, type Watch } from '@family-sos/contract';
import { Controller, Delete, Get, HttpCode, Put, Req, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiProduces } from '@nestjs/swagger';
import type { Request } from 'express';
import { Allow } from '../../1-base/http/access.js';
import { readRawBody } from '../../1-base/http/raw-body.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { CurrentCaller } from '../../3-people/watch-records/membership.guard.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { Photos } from './photos.service.js';
import { toPortrait } from './portrait.js';
import { WatchViews } from './watch-views.service.js';

@Controller('watches/:watchId/photo')
@Allow('owner')
export class PhotosController {
  constructor(
    private readonly photos: Photos,
    private readonly views: WatchViews,
  ) {}

  @Get()
  @Allow('member')
  @ApiProduces('image/jpeg')
  async read(@CurrentCaller() { watchId }: Caller): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.read(watchId), { type: 'image/jpeg' });
  }

  @Put()
  @ApiConsumes('image/jpeg', 'image/png', 'image/webp')
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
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

  @Delete()
  @HttpCode(204)
  remove(@CurrentCaller() caller: Caller): Promise<void> {
    return this.photos.replace(caller, null);
  }
}
