export function PhoneBookScreen() {
  return null;
}
