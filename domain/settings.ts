/** Returns `value`, or throws an error that names the missing setting. */
export function requireSetting(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`The setting ${name} is missing. See docs/deployment.md.`);
  return value.trim();
}
