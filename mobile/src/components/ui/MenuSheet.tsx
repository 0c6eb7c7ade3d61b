import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Column } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

type MenuSheetProps = Pick<SheetProps, 'isVisible' | 'title' | 'onClose'>;

export interface SheetAction extends Pick<ListRowProps, 'title' | 'icon' | 'isDestructive'> {
  onPress: () => void;
}

/** A sheet of actions. It closes before the pressed action runs. */
export function ActionSheet({
  actions,
  ...sheetProps
}: MenuSheetProps & { actions: readonly SheetAction[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column>
        {actions.map(({ onPress, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

interface OptionSheetProps<Value> extends MenuSheetProps {
  options: readonly ({ value: Value; label: string } & Pick<
    ListRowProps,
    'subtitle' | 'icon' | 'leading'
  >)[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet that picks one of `options`, and closes on the pick. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup">
        {options.map(({ value: optionValue, label, ...row }) => (
          <ListRow
            key={String(optionValue)}
            {...row}
            title={label}
            role="radio"
            aria-checked={optionValue === value}
            trailing={optionValue === value && <Icon name="checkmark" color="accent" />}
            onPress={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
