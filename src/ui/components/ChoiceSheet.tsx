import { useSelectionHaptic } from '../haptics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Choice } from './SegmentedControl';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value extends string>(props: ChoiceSheetProps<Value>) {
  const playHaptic = useSelectionHaptic();
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      {props.choices.map(({ value, label, icon }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === props.value}
          icon={icon}
          title={label}
          trailing={
            value === props.value ? (
              <Icon name="check-circle" color="success" />
            ) : (
              <Icon name="circle-outline" color="outline" />
            )
          }
          onPress={() => {
            playHaptic();
            props.onChange(value);
            props.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
