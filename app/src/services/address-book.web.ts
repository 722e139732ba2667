import type * as Phone from './address-book';

/** A browser has no contacts, so it downloads a card that an address book can open. */
export const saveContact: typeof Phone.saveContact = async (name, number) => {
  const text = name.replace(/[\\,;]/g, '\\$&');
  const card = `BEGIN:VCARD\r\nVERSION:3.0\r\nN:;${text};;;\r\nFN:${text}\r\nTEL;TYPE=CELL:${number}\r\nEND:VCARD\r\n`;
  const href = `data:text/vcard;charset=utf-8,${encodeURIComponent(card)}`;
  Object.assign(document.createElement('a'), { href, download: 'watch.vcf' }).click();
  return 'downloaded';
};
