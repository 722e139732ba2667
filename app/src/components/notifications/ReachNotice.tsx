export function ReachNotice() {
  return null;
}
