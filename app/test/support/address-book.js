import { Permission } from './permission';

/** The phone's contacts, behind the part of expo-contacts that the app uses. */
export class AddressBook {
  contacts = [];

  constructor(answer) {
    this.permission = new Permission(answer);
  }

  allowed() {
    if (this.permission.status !== 'granted') throw new Error('Missing contacts permission');
    return this.contacts;
  }

  module() {
    return {
      requestPermissionsAsync: this.permission.request,
      ContactField: { PHONES: 'phones' },
      Contact: {
        getAllDetails: async () => this.allowed().map(({ phones = [] }) => ({ phones })),
        create: async contact => void this.allowed().push(contact),
      },
    };
  }
}
