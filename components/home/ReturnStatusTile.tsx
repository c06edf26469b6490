export function ReturnStatusTile(): null {
  return null;
}
