import { useState } from 'react';

import { ChoiceSheet } from '@ui/components/ChoiceSheet';
import type { IconName } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';
import type { Choice } from '@ui/components/SegmentedControl';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens a sheet of the others. */
export function ChoiceRow<Value extends string>({ icon, ...sheetProps }: ChoiceRowProps<Value>) {
  const { title, choices, value } = sheetProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={choices.find((choice) => choice.value === value)?.label}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ChoiceSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
