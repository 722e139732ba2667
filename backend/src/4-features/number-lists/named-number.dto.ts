import type { ListRules, NamedNumber } from '@family-sos/contract';
import type { Type } from '@nestjs/common';
import { PartialType } from '@nestjs/swagger';
import { Typed } from '../../1-base/http/input.js';
import { readPhoneNumber } from '../../1-base/http/phone-number.js';

export function additionTo({ readName }: ListRules): Type<NamedNumber> {
  class Addition {
    @Typed(readName)
    name!: string;

    @Typed(readPhoneNumber)
    phone!: string;
  }
  return Addition;
}

export function editOf(rules: ListRules): Type<Partial<NamedNumber>> {
  return PartialType(additionTo(rules), { skipNullProperties: false });
}
