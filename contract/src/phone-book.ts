export const MAX_PHONE_BOOK_ENTRIES = 20;
