import type { PhoneBookEntry } from '@family-sos/contract';
import { Body, Controller, Delete, Get, HttpCode, Param, Patch, Post } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { CurrentCaller } from '../../3-people/watch-records/membership.guard.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { EntryDto, EntryEditDto } from './dto/entry.dto.js';
import { PhoneBook } from './phone-book.service.js';

@Controller('watches/:watchId/phone-book')
@Allow('member')
export class PhoneBookController {
  constructor(private readonly book: PhoneBook) {}

  @Get()
  list(@CurrentCaller() { watchId }: Caller): Promise<PhoneBookEntry[]> {
    return this.book.list(watchId);
  }

  @Post()
  add(@CurrentCaller() caller: Caller, @Body() entry: EntryDto): Promise<PhoneBookEntry> {
    return this.book.add(caller, entry);
  }

  @Post('callers')
  @HttpCode(200)
  addCallers(@CurrentCaller() caller: Caller): Promise<PhoneBookEntry[]> {
    return this.book.addCallers(caller);
  }

  @Post('retry')
  @HttpCode(204)
  retry(@CurrentCaller() caller: Caller): Promise<void> {
    return this.book.retry(caller);
  }

  @Patch(':entryId')
  edit(
    @CurrentCaller() caller: Caller,
    @Param('entryId') id: string,
    @Body() edit: EntryEditDto,
  ): Promise<PhoneBookEntry> {
    return this.book.edit(caller, id, edit);
  }

  @Delete(':entryId')
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller, @Param('entryId') id: string): Promise<void> {
    return this.book.delete(caller, id);
  }
}
