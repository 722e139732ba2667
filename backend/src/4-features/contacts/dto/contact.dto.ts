import { CONTACT_RULES, type ContactOrder } from '@family-sos/contract';
import { IsArray, IsString } from 'class-validator';
import { additionTo, editOf } from '../../number-lists/dto/named-number.dto.js';

export class ContactDto extends additionTo(CONTACT_RULES) {}

export class ContactEditDto extends editOf(CONTACT_RULES) {}

const message = 'Send the ids of all contacts, in their new order.';

export class ContactOrderDto implements ContactOrder {
  @IsArray({ message })
  @IsString({ each: true, message })
  ids!: string[];
}
