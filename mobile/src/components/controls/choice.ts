export interface Option<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

/** What every control that picks one of several takes. */
export interface ChoiceProps<Value, Extra = unknown> {
  /** Names the group for screen readers. */
  label?: string;
  options: readonly (Option<Value> & Extra)[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
