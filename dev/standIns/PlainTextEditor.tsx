import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { RichTextEditorProps } from '../../mobile/src/services/device/RichTextEditor';

/** The `RichTextEditor` for Jest, which has no DOM: a text field that holds the HTML itself. */
export function PlainTextEditor(props: RichTextEditorProps): ReactElement {
  return (
    <TextInput
      multiline
      accessibilityLabel={props.accessibilityLabel}
      defaultValue={props.initialHtml}
      placeholder={props.placeholder}
      onChangeText={props.onChange}
    />
  );
}
