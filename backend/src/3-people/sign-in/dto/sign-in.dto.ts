import {
  readEmail,
  readSignInCode,
  type SignInCodeRequest,
  type SignInRequest,
} from '@family-sos/contract';
import { Typed } from '../../../1-base/http/input.js';

export class CodeRequestDto implements SignInCodeRequest {
  @Typed(readEmail)
  email!: string;
}

export class SessionRequestDto extends CodeRequestDto implements SignInRequest {
  @Typed(readSignInCode)
  code!: string;
}
