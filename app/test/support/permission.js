/** One of the system's permissions. `answer` is what the person says, and they are asked once. */
export class Permission {
  status = 'undetermined';

  constructor(answer = 'granted') {
    this.answer = answer;
  }

  get = async () => ({
    status: this.status,
    granted: this.status === 'granted',
    canAskAgain: this.status !== 'denied',
  });

  request = () => {
    if (this.status === 'undetermined') this.status = this.answer;
    return this.get();
  };

  allowInSettings() {
    this.status = 'granted';
  }
}
