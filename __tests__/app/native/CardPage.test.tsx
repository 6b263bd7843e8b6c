import {fireEvent, render, screen} from '@testing-library/react-native';
import CardPage from '~/native/CardPage';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const open = () => {
  const onFailure = jest.fn();
  render(
    <CardPage url="https://api.example.com/card/1" onFailure={onFailure} />,
  );
  return {page: screen.root, onFailure};
};

test.each([
  ['https://api.example.com/card/1/done', true],
  ['http://api.example.com/card/1', false],
  ['https://api.example.com.other.test/', false],
  ['https://api.example.com@other.test/', false],
  ['https://api.example.com:8443/', false],
  ['intent://pay', false],
])('going to %s is allowed: %s', (url, allowed) => {
  expect(open().page.props.onShouldStartLoadWithRequest({url})).toBe(allowed);
});

test.each([
  ['navigationStateChange', {url: 'https://other.test/'}, 1],
  ['navigationStateChange', {url: 'https://api.example.com/card/1'}, 0],
  ['httpError', {nativeEvent: {statusCode: 502}}, 1],
  ['httpError', {nativeEvent: {statusCode: 422}}, 0],
  ['error', {preventDefault: () => {}}, 1],
  ['renderProcessGone', {}, 1],
])('%s with %j reports %i failures', (name, event, failures) => {
  const {page, onFailure} = open();
  fireEvent(page, name, event);
  expect(onFailure).toHaveBeenCalledTimes(failures);
});
