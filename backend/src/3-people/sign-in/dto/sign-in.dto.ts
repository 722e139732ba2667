import { readEmail, readSignInCode } from '@family-sos/contract';
import { Typed } from '../../../1-base/http/input.js';

export class CodeRequestDto {
  @Typed(readEmail)
  email!: string;
}

export class SessionRequestDto extends CodeRequestDto {
  @Typed(readSignInCode)
  code!: string;
}
