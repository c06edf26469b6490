export function AmountDueTile(): null {
  return null;
}
