import { Platform } from 'react-native';
import { Permission } from './permission';

/** Android reads a blank number as null, and iOS as an empty string. */
function detailsOf({ phones = [] }, index) {
  const blank = Platform.OS === 'android' ? null : '';
  return {
    id: String(index),
    phones: phones.map(({ label = 'other', number = blank }, id) => ({
      id: String(id),
      label,
      number,
    })),
  };
}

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
        getAllDetails: async () => this.allowed().map(detailsOf),
        create: async contact => void this.allowed().push(contact),
      },
    };
  }
}
