// Never run. The build fails if one of these mistakes starts to compile.
import type { FallLevel, FallSensitivity, User, Watch } from '@family-sos/contract';
import type { StreamableFile } from '@nestjs/common';
import { Route } from '../../src/1-base/http/route.decorator.js';

declare function answer<Answer>(...from: unknown[]): Promise<Answer>;

export class Mistakes {
  @Route('PUT watches/:watchId/fall-sensitivity')
  noMistake(body: { level: FallLevel }): Promise<FallSensitivity> {
    return answer(body);
  }

  // @ts-expect-error: no route has this path.
  @Route('GET watches/:watchId/fall-level')
  wrongPath(): Promise<void> {
    return answer();
  }

  // @ts-expect-error: the answer is a list.
  @Route('GET watches')
  wrongAnswer(): Promise<Watch> {
    return answer();
  }

  // @ts-expect-error: this route has no answer.
  @Route('DELETE me')
  unwantedAnswer(): Promise<User> {
    return answer();
  }

  // @ts-expect-error: these bytes could be anything.
  @Route('GET watches')
  untypedBytes(): Promise<StreamableFile> {
    return answer();
  }

  // @ts-expect-error: the DTO would refuse three of the levels.
  @Route('PUT watches/:watchId/fall-sensitivity')
  narrowBody(body: { level: 'high' }): Promise<FallSensitivity> {
    return answer(body);
  }

  // @ts-expect-error: the DTO would drop the phone number.
  @Route('PATCH me')
  missingField(body: { displayName?: string }): Promise<User> {
    return answer(body);
  }

  // @ts-expect-error: the query is not read.
  @Route('GET time-zones')
  missingQuery(): Promise<[]> {
    return answer();
  }
}
