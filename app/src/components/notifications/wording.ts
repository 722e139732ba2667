import { BACKUP_TEXT_AFTER_MS, SECOND } from '@family-sos/contract';

export const ONLY_WHILE_OPEN = 'Alerts reach you only while this app is open';

/** Finishes a sentence about saving a number. */
export const BACKUP_TEXT = `you get one text when an SOS or a fall has not reached the app within ${BACKUP_TEXT_AFTER_MS / SECOND} seconds.`;
