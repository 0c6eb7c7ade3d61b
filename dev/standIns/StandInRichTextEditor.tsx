import { editorHtml, type EditorBridge } from '@10play/tentap-editor';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { WebView } from 'react-native-webview';

import type { RichTextEditorProps } from '../../mobile/src/services/device/RichTextEditor';
import { useRichTextBridge } from '../../mobile/src/services/device/useRichTextBridge';

/** Adds to TenTap's page the globals and style sheets that its WebView component would inject. */
function createEditorPage(editor: EditorBridge): string {
  const extensions = editor.bridgeExtensions ?? [];
  const pageGlobals = {
    bridgeExtensionConfigMap: JSON.stringify(
      Object.fromEntries(extensions.map(({ name, config }) => [name, { optionsConfig: config }])),
    ),
    whiteListBridgeExtensions: extensions.map(({ name }) => name),
    initialContent: editor.initialContent,
    disableColorHighlight: editor.disableColorHighlight,
    editable: true,
    contentInjected: true,
  };
  const setup = `
    <script>
      Object.assign(window, ${JSON.stringify(pageGlobals).replaceAll('<', '\\u003c')});
      window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
    </script>
    <style>${extensions.map(({ extendCSS }) => extendCSS ?? '').join('\n')}</style>`;
  return editorHtml.replace('<head>', () => `<head>${setup}`);
}

/** Hosts the phone's editor page in an iframe, since a WebView does not render in a browser. */
export function StandInRichTextEditor(props: RichTextEditorProps): ReactElement {
  const editor = useRichTextBridge(props);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [page] = useState(() => createEditorPage(editor));

  useImperativeHandle(
    editor.webviewRef,
    () => {
      const webView: Pick<WebView, 'postMessage' | 'injectJavaScript' | 'requestFocus'> = {
        postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
        injectJavaScript: (script) => frameRef.current?.contentWindow?.window.eval(script),
        requestFocus: () => frameRef.current?.focus(),
      };
      return webView as WebView;
    },
    [],
  );

  useEffect(() => {
    function forwardMessage({ source, data }: MessageEvent<string>): void {
      if (source !== frameRef.current?.contentWindow) return;
      const message: unknown = JSON.parse(data);
      editor.bridgeExtensions?.forEach((extension) => extension.onEditorMessage?.(message, editor));
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [editor]);

  return (
    <iframe
      ref={frameRef}
      title={props.accessibilityLabel}
      srcDoc={page}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
    />
  );
}
