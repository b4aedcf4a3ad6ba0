interface Choice<Key extends string> {
  key: Key;
  text: string;
  testID?: string;
}

/** The props of every control that picks one of several options. */
export interface ChoiceProps<Key extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Choice<Key>[];
  chosen: Key;
  onChoose(key: NoInfer<Key>): void;
}
