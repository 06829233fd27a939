import {fireEvent, render, screen} from '@testing-library/react-native';
import {Formula} from '../../src/platform/formula';

jest.mock('react-native-webview', () => {
  const {View} = require('react-native');
  return {WebView: props => <View testID="web-view" {...props} />};
});

function renderWebView(latex) {
  render(<Formula latex={latex} color="#000000" fontSize={18} />);
  return screen.getByTestId('web-view');
}

const countMatches = (html, pattern) => html.match(pattern)?.length ?? 0;

test('the page typesets the formula with untrusted commands disabled', () => {
  expect(renderWebView('a^2').props.source.html).toMatch(
    /katex\.render\("a\^2", document\.body, \{.*"trust":false/,
  );
});

test.each([
  '</script><script>alert(1)</script>',
  '</SCRIPT >',
  '<!--<script>',
  '<</script>',
])('%s cannot end or extend the script element', latex => {
  const pattern = /<\/script|<!--/gi;
  const expectedCount = countMatches(
    renderWebView('x').props.source.html,
    pattern,
  );
  expect(countMatches(renderWebView(latex).props.source.html, pattern)).toBe(
    expectedCount,
  );
});

test('the WebView loads its own page and refuses every navigation', () => {
  const {onShouldStartLoadWithRequest, originWhitelist} =
    renderWebView('x').props;
  expect(originWhitelist).toEqual(['*']);
  expect(onShouldStartLoadWithRequest({url: 'about:blank'})).toBe(true);
  expect(onShouldStartLoadWithRequest({url: 'https://example.org'})).toBe(
    false,
  );
});

test('the view takes the height that the page reports, and ignores other messages', () => {
  const webView = renderWebView('x');
  fireEvent(webView, 'message', {nativeEvent: {data: '83'}});
  fireEvent(webView, 'message', {nativeEvent: {data: 'NaN'}});
  expect(screen.root).toHaveStyle({height: 83});
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  '%s mounts a new WebView',
  eventName => {
    const webView = renderWebView('x');
    fireEvent(webView, eventName);
    expect(screen.getByTestId('web-view') === webView).toBe(false);
  },
);
