export function YourNumberScreen() {
  return null;
}
