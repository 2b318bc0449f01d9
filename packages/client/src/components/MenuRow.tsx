import type { ReactElement } from 'react';

import { useDialogs } from './Dialog/DialogProvider';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './SegmentedControl';

/** Shows the selected choice and opens a menu, for more choices than segments can hold. */
export function MenuRow<Value>({
  label,
  choices,
  selectedValue,
  onSelect
}: ChoiceProps<Value>): ReactElement {
  const { showMenu } = useDialogs();

  function openMenu(): void {
    showMenu({
      title: label,
      items: choices.map((choice) => ({
        label: choice.label,
        isSelected: choice.value === selectedValue,
        onSelect: () => onSelect(choice.value)
      }))
    });
  }

  return (
    <ListRow
      title={label}
      value={choices.find(({ value }) => value === selectedValue)?.label}
      trailingIcon='chevronRight'
      onPress={openMenu}
    />
  );
}
