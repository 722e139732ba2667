import type { ListRules, NamedNumber } from '@family-sos/contract';
import type { Type } from '@nestjs/common';
import { Omittable, Typed } from '../../../1-base/http/input.js';
import { readPhoneNumber } from '../../../1-base/http/phone-number.js';

export function additionTo({ readName }: ListRules): Type<NamedNumber> {
  class Addition {
    @Typed(readName)
    name!: string;

    @Typed(readPhoneNumber)
    phone!: string;
  }
  return Addition;
}

export function editOf({ readName }: ListRules): Type<Partial<NamedNumber>> {
  class Edit {
    @Omittable()
    @Typed(readName)
    name?: string;

    @Omittable()
    @Typed(readPhoneNumber)
    phone?: string;
  }
  return Edit;
}
