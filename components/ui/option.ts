export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of `options`. */
export interface SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}
