import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { normalizeText } from '../../domain/text/textInput';
import type { Todo } from '../../domain/todos/todo';
import { createStyles } from '../../styles/createStyles';
import { otherChartColor, todoColors } from '../../styles/palette';
import { radius, spacing } from '../../styles/tokens';
import { Column, Icon, ListRow, Sheet, Text, TextField, Touchable } from '../ui';

const SEARCH_THRESHOLD = 8;
/** The sheet is not virtualised. Search reaches the to-dos beyond this count. */
const MAX_OPTION_COUNT = 40;

interface TodoPickerProps {
  todos: Todo[];
  value: Todo | null;
  onChange: (todo: Todo | null) => void;
}

export function TodoPicker({ todos, value, onChange }: TodoPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const title = value?.title ?? t('timer.todoPicker.none');
  return (
    <>
      <Touchable
        aria-label={t('timer.todoPicker.label', { title })}
        style={styles.field}
        onPress={() => setIsOpen(true)}
      >
        <TodoDot todo={value} />
        <Text
          variant="bodyStrong"
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={t('timer.todoPicker.title')}
        onClose={() => setIsOpen(false)}
      >
        <TodoOptions
          todos={todos}
          value={value}
          onChange={(todo) => {
            setIsOpen(false);
            onChange(todo);
          }}
        />
      </Sheet>
    </>
  );
}

function TodoOptions({ todos, value, onChange }: TodoPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = todos.filter(({ title }) =>
    normalizeText(title).includes(normalizeText(searchText)),
  );
  return (
    <>
      {todos.length > SEARCH_THRESHOLD && (
        <TextField
          icon="search"
          label={t('timer.todoPicker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <Column role="radiogroup">
        {[null, ...matches.slice(0, MAX_OPTION_COUNT)].map((todo) => (
          <ListRow
            key={todo?.id ?? 'none'}
            role="radio"
            aria-checked={todo?.id === value?.id}
            title={todo?.title ?? t('timer.todoPicker.none')}
            leading={<TodoDot todo={todo} />}
            trailing={todo?.id === value?.id && <Icon name="checkmark" color="accent" />}
            onPress={() => onChange(todo)}
          />
        ))}
      </Column>
      {(matches.length === 0 || matches.length > MAX_OPTION_COUNT) && (
        <Text variant="caption" color="textSecondary">
          {t(matches.length === 0 ? 'timer.todoPicker.empty' : 'timer.todoPicker.more')}
        </Text>
      )}
    </>
  );
}

function TodoDot({ todo }: { todo: Todo | null }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.dot, { backgroundColor: todo ? todoColors[todo.color] : otherChartColor }]}
    />
  );
}

const useStyles = createStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  title: { flex: 1 },
  dot: { width: 14, height: 14, borderRadius: radius.full },
}));
