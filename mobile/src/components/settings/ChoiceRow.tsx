import { useState, type ReactElement } from 'react';

import { ListRow, OptionSheet, type IconName } from '../ui';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A setting that shows its value, and opens a sheet of the other values. */
export function ChoiceRow<Value>({
  title,
  icon,
  values,
  value,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={title} icon={icon} value={getLabel(value)} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={values.map((option) => ({ value: option, label: getLabel(option) }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
