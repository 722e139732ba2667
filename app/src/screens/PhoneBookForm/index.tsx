export function PhoneBookFormScreen() {
  return null;
}
