import {useReducer, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

const BLANK_PAGE_URL = 'about:blank';
const INITIAL_HEIGHT_EM = 2.5;

// Runs in the WebView: shrinks a formula wider than the view, and posts its height.
const MEASUREMENT_SCRIPT = `
  var viewport = document.createElement('meta');
  viewport.name = 'viewport';
  viewport.content = 'width=device-width, initial-scale=1, maximum-scale=1';
  document.head.appendChild(viewport);
  function reportHeight() {
    var body = document.body;
    var scale = Math.min(1, document.documentElement.clientWidth / body.offsetWidth);
    body.style.transform = 'scale(' + scale + ')';
    window.ReactNativeWebView.postMessage(String(Math.ceil(body.offsetHeight * scale)));
  }
  new ResizeObserver(reportHeight).observe(document.body);
  window.addEventListener('resize', reportHeight);
  true;
`;

function createStyleSheet(color, fontSize) {
  return `
    html { overflow: hidden; -webkit-text-size-adjust: none; }
    body {
      width: max-content; margin: 0 auto; transform-origin: top left;
      color: ${color}; font-size: ${fontSize}px;
    }
  `;
}

/**
 * react-native-katex writes the expression into a script element, where `</`
 * and `<!` can end or extend the element. An empty group typesets as nothing.
 */
function escapeScriptText(latex) {
  return latex.replace(/<(?=[/!])/g, '<{}');
}

function isBlankPageRequest(request) {
  return request.url === BLANK_PAGE_URL;
}

/** Typesets valid `latex` in a WebView that is as tall as its content. */
export function Formula({latex, color, fontSize}) {
  // Both modules are several hundred kilobytes, so they load with the first formula.
  const Katex = require('react-native-katex').default;
  const {INTRINSIC_WIDTH_CSS, KATEX_OPTIONS} = require('../formats/formula');
  const scaledFontSize = fontSize * useWindowDimensions().fontScale;
  const [height, setHeight] = useState(scaledFontSize * INITIAL_HEIGHT_EM);
  // The system ends a WebView's process under memory pressure, which leaves it blank.
  const [mountCount, remountWebView] = useReducer(count => count + 1, 0);

  function handleMessage(event) {
    const contentHeight = Number(event.nativeEvent.data);
    if (contentHeight > 0) {
      setHeight(contentHeight);
    }
  }

  return (
    <View style={[styles.container, {height}]}>
      <Katex
        key={mountCount}
        {...KATEX_OPTIONS}
        expression={escapeScriptText(latex)}
        throwOnError={false}
        inlineStyle={
          INTRINSIC_WIDTH_CSS + createStyleSheet(color, scaledFontSize)
        }
        injectedJavaScript={MEASUREMENT_SCRIPT}
        onMessage={handleMessage}
        // A URL outside the whitelist would go to Linking instead of the handler.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={isBlankPageRequest}
        onContentProcessDidTerminate={remountWebView}
        onRenderProcessGone={remountWebView}
        scrollEnabled={false}
        textZoom={100}
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', pointerEvents: 'none'},
  webView: {backgroundColor: 'transparent'},
});
