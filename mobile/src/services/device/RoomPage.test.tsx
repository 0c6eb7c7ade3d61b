import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { RoomPage, type RoomPageHandle } from './RoomPage';

const mockPostMessage = jest.fn();

jest.mock('./roomPageAsset', () => ({
  getRoomPageAsset: () => ({ downloadAsync: async () => ({ localUri: 'file:///roomPage.html' }) }),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => `contents of ${uri}` })),
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="web-view" {...props} />;
    },
  };
});

async function renderPage() {
  const props = {
    ref: createRef<RoomPageHandle>(),
    onLoad: jest.fn(),
    onEvent: jest.fn(),
    onCrash: jest.fn(),
  };
  render(<RoomPage {...props} />);
  return { ...props, webView: await screen.findByTestId('web-view') };
}

it('loads the asset inline on a secure origin', async () => {
  const { webView } = await renderPage();

  expect(webView.props.source).toEqual({
    html: 'contents of file:///roomPage.html',
    baseUrl: 'https://localhost/',
  });
});

it('refuses navigation to another document', async () => {
  const { webView } = await renderPage();

  expect(webView.props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

it('sends a command as JSON', async () => {
  const { ref } = await renderPage();

  ref.current.send({ type: 'disconnect' });

  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"disconnect"}');
});

it('parses an event from the page', async () => {
  const { webView, onEvent } = await renderPage();

  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"filterFailed"}' } });

  expect(onEvent).toHaveBeenCalledWith({ type: 'filterFailed' });
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as a crash',
  async (eventName) => {
    const { webView, onCrash } = await renderPage();

    fireEvent(webView, eventName);

    expect(onCrash).toHaveBeenCalledTimes(1);
  },
);
