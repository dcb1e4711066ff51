export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

export interface LabeledAction {
  label: string;
  onPress: () => void;
}
