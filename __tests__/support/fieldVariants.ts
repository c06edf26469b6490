/**
 * Returns copies of `container` that each have one field, at any depth, replaced by one of
 * `listReplacements(fieldValue)`.
 */
export function listFieldVariants(container, listReplacements) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.entries(container).flatMap(([key, value]) =>
    [...listReplacements(value), ...listFieldVariants(value, listReplacements)].map((replacement) =>
      Object.assign(structuredClone(container), { [key]: replacement }),
    ),
  );
}
