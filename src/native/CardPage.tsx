import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {CardPageProps} from '~/types/device';

const CardPage = ({url, onFailure}: CardPageProps) => {
  const isOurs = (target: string) =>
    target === 'about:blank' || target.startsWith(`${new URL(url).origin}/`);

  return (
    <WebView
      source={{uri: url}}
      style={styles.page}
      // The library opens what this list refuses in the browser, so we do the refusing.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isOurs(request.url)}
      // Android does not ask before a form post, or wait long for a busy app to answer.
      onNavigationStateChange={page => {
        if (page.url && !isOurs(page.url)) {
          onFailure();
        }
      }}
      // Without a handler, a new window opens in the browser.
      onOpenWindow={() => {}}
      incognito
      cacheEnabled={false}
      saveFormDataDisabled
      thirdPartyCookiesEnabled={false}
      allowsLinkPreview={false}
      onError={event => {
        // Keeps the library's own English error page away.
        event.preventDefault();
        onFailure();
      }}
      // A 4xx is the form itself, saying what to correct.
      onHttpError={({nativeEvent}) => {
        if (nativeEvent.statusCode >= 500) {
          onFailure();
        }
      }}
      onRenderProcessGone={() => onFailure()}
      onContentProcessDidTerminate={() => onFailure()}
    />
  );
};

const styles = StyleSheet.create({page: {backgroundColor: 'transparent'}});

export default CardPage;
