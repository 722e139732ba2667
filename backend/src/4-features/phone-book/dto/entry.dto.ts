import { PHONE_BOOK_RULES } from '@family-sos/contract';
import { additionTo, editOf } from '../../number-lists/dto/named-number.dto.js';

export class EntryDto extends additionTo(PHONE_BOOK_RULES) {}

export class EntryEditDto extends editOf(PHONE_BOOK_RULES) {}
