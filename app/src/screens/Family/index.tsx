export function FamilyScreen() {
  return null;
}
