import type { PhoneBookEntry } from '@family-sos/contract';
import { Body, Controller, Param } from '@nestjs/common';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { EntryDto, EntryEditDto } from './dto/entry.dto.js';
import { PhoneBook } from './phone-book.service.js';

@Controller()
export class PhoneBookController {
  constructor(private readonly book: PhoneBook) {}

  @Route('GET watches/:watchId/phone-book')
  list(@CurrentCaller() { watchId }: Caller): Promise<PhoneBookEntry[]> {
    return this.book.list(watchId);
  }

  @Route('POST watches/:watchId/phone-book')
  add(@CurrentCaller() caller: Caller, @Body() entry: EntryDto): Promise<PhoneBookEntry> {
    return this.book.add(caller, entry);
  }

  @Route('POST watches/:watchId/phone-book/callers')
  addCallers(@CurrentCaller() caller: Caller): Promise<PhoneBookEntry[]> {
    return this.book.addCallers(caller);
  }

  @Route('POST watches/:watchId/phone-book/retry')
  retry(@CurrentCaller() caller: Caller): Promise<void> {
    return this.book.retry(caller);
  }

  @Route('PATCH watches/:watchId/phone-book/:entryId')
  edit(
    @CurrentCaller() caller: Caller,
    @Param('entryId') id: string,
    @Body() edit: EntryEditDto,
  ): Promise<PhoneBookEntry> {
    return this.book.edit(caller, id, edit);
  }

  @Route('DELETE watches/:watchId/phone-book/:entryId')
  delete(@CurrentCaller() caller: Caller, @Param('entryId') id: string): Promise<void> {
    return this.book.delete(caller, id);
  }
}
