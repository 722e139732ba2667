export function WearerDetailsScreen() {
  return null;
}
