/** Returns tenths of a mile below 10 miles, and whole miles from there. */
export function formatMiles(distanceMiles: number): string {
  return Math.max(0.1, distanceMiles).toFixed(distanceMiles < 9.95 ? 1 : 0);
}

/** Returns "(212) 555-0100" for the E.164 `phone` +12125550100. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
