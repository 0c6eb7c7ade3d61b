import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { darkPalette } from '../../styles/palette';
import { RichTextEditor, type RichTextEditorHandle } from './RichTextEditor';

const mockWebView = { postMessage: jest.fn(), injectJavaScript: jest.fn() };

jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => mockWebView);
    return require('react').createElement('WebView', { testID: 'editor-page', ...props });
  },
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderEditor() {
  const props = {
    ref: createRef<RichTextEditorHandle>(),
    initialHtml: `<p>It's "done"</p>`,
    placeholder: "What's new?",
    accessibilityLabel: 'Post text',
    colors: darkPalette,
    onChange: jest.fn(),
    onActiveFormatsChange: jest.fn(),
  };
  render(<RichTextEditor {...props} />);
  return props;
}

function sendFromPage(type: string, payload?: unknown) {
  const data = JSON.stringify({ type, payload });
  fireEvent(screen.getByTestId('editor-page'), 'message', { nativeEvent: { data } });
}

function getLastAction() {
  return JSON.parse(mockWebView.postMessage.mock.lastCall[0]).payload;
}

it('hands the page its initial HTML, quotes included', () => {
  renderEditor();
  const pageWindow = {};

  const { injectedJavaScriptBeforeContentLoaded } = screen.getByTestId('editor-page').props;
  new Function('window', injectedJavaScriptBeforeContentLoaded)(pageWindow);

  expect(pageWindow).toMatchObject({ initialContent: `<p>It's "done"</p>` });
});

it('sends a toolbar command to the page', () => {
  const { ref } = renderEditor();

  ref.current?.toggleFormat('heading');

  expect(getLastAction()).toEqual({ type: 'toggle-heading', payload: 2 });
});

it('reports the HTML after the page changes', async () => {
  const { onChange } = renderEditor();

  sendFromPage('content-update');
  const { messageId } = getLastAction().payload;
  await act(async () => sendFromPage('send-html-back', { messageId, content: '<p>Hi</p>' }));

  expect(onChange).toHaveBeenCalledWith('<p>Hi</p>');
});

it('reports the formats at the caret', () => {
  const { onActiveFormatsChange } = renderEditor();

  sendFromPage('stateUpdate', { isBoldActive: true, isBlockquoteActive: true });

  expect(onActiveFormatsChange).toHaveBeenLastCalledWith(['bold', 'quote']);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reloads the page with the latest HTML on %s',
  (eventName) => {
    const props = renderEditor();
    screen.rerender(<RichTextEditor {...props} initialHtml="<p>Edited</p>" />);

    fireEvent(screen.getByTestId('editor-page'), eventName);

    const { injectedJavaScriptBeforeContentLoaded } = screen.getByTestId('editor-page').props;
    expect(injectedJavaScriptBeforeContentLoaded).toContain('<p>Edited</p>');
  },
);
