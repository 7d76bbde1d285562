import { useId } from 'react';
import { useStore } from 'zustand';

import { conditionsStore } from '@dev/simulation/conditions';

import { CHOICES, TOGGLE_LABELS, type ChoiceName, type ToggleName } from './conditionLabels';

export function ConditionToggle({ name }: { name: ToggleName }) {
  const isChecked = useStore(conditionsStore, (conditions) => conditions[name]);
  return (
    <label className="field">
      {TOGGLE_LABELS[name]}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => conditionsStore.setState({ [name]: target.checked })}
      />
    </label>
  );
}

export function ConditionChoice({ name }: { name: ChoiceName }) {
  const { label, options } = CHOICES[name];
  const value = useStore(conditionsStore, (conditions) => conditions[name]);
  const selectId = useId();
  return (
    <div className="field">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        value={value}
        onChange={({ target }) =>
          conditionsStore.setState({ [name]: options[target.selectedIndex] })
        }
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </div>
  );
}
