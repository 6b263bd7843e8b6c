import {renderHook} from '@testing-library/react-native';
import {useSendOnce} from '~/api/use-send-once';
import {heldReply, startDataLayer} from './start-data-layer';

test.each([
  ['comes', sent => sent],
  ['is lost', () => Promise.reject(new Error('timed out'))],
])(
  'a write found stored before its reply %s is done once',
  async (_, replyTo) => {
    await startDataLayer();
    const {route: send, answer} = heldReply();
    const onDone = jest.fn();
    const hook = renderHook(stored => useSendOnce(send, {stored, onDone}));

    const sending = hook.result.current({amountCents: 5000});
    const [[sent]] = send.mock.calls;
    hook.rerender([sent]);
    answer(replyTo(sent));

    expect(await sending).toBe(sent);
    expect(onDone.mock.calls).toEqual([[sent]]);
  },
);
