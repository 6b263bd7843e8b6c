import {act, renderHook} from '@testing-library/react-native';
import {addSystem} from '@vairolar/core/api/finding/catalog';
import {clockTime} from '@vairolar/core/fields/calendar';
import {line} from '@vairolar/core/fields/text';
import * as v from 'valibot';
import {ApiError} from '~/api/api-error';
import {call} from '~/api/call';
import {useAction} from '~/api/use-action';
import {useForm} from '~/api/use-form';
import {$toast} from '~/utils/toast';
import {LOST_REPLY} from '../../support/app/stand-in-api';
import {startDataLayer} from './start-data-layer';

const schema = v.object({
  title: line(3, 60),
  schedule: v.object({time: clockTime}),
});
const initial = {title: 'Mesa', schedule: {time: ''}};

const renderForm = (onSubmit, values = initial) =>
  renderHook(() => useForm(schema, values, {onSubmit, draft: 'table'})).result;

beforeEach(() => startDataLayer());

test('an action pressed twice runs once', async () => {
  const action = jest.fn().mockResolvedValue(undefined);
  const {run} = renderHook(() => useAction(action)).result.current;

  expect(await act(() => Promise.all([run(), run()]))).toEqual([true, false]);
  expect(action).toHaveBeenCalledTimes(1);
});

test('an unanswered write may have gone through, unless the phone was offline already', async () => {
  await startDataLayer({'POST /systems': LOST_REPLY});
  const {run} = renderHook(() =>
    useAction(() => call(addSystem, {body: {name: 'Kult'}})),
  ).result.current;

  await act(run);
  expect($toast.get().detail).toMatch(/may have gone through/);

  await act(run);
  expect($toast.get()).toMatchObject({
    title: "You're offline",
    detail: undefined,
  });
});

test('a problem in a nested field stands under it until it is fixed', async () => {
  const onSubmit = jest.fn();
  const form = renderForm(onSubmit);
  await act(form.current.submit);
  expect(form.current.field('schedule.time').error).toBe(
    'Use a time like 19:00.',
  );
  expect(onSubmit).not.toHaveBeenCalled();

  act(() => form.current.field('schedule.time').onChange('19:00'));
  expect(form.current.errors).toEqual({});
});

test("a refused save shows the server's words and keeps the draft", async () => {
  const refused = new ApiError(
    {code: 'invalid', message: 'Not saved.', fields: {title: 'Taken.'}},
    400,
  );
  const form = renderForm(() => Promise.reject(refused));
  act(() => form.current.field('schedule.time').onChange('19:00'));
  await act(form.current.submit);

  expect(form.current.errors).toEqual({title: 'Taken.'});
  expect($toast.get().title).toBe('Not saved.');
  expect(renderForm(jest.fn()).current.values.schedule.time).toBe('19:00');
});

test('a draft does not undo what was changed elsewhere since', () => {
  const form = renderForm(jest.fn());
  act(() => form.current.field('schedule.time').onChange('19:00'));

  const later = renderForm(jest.fn(), {...initial, title: 'Outra'});

  expect(later.current.values).toEqual({
    title: 'Outra',
    schedule: {time: '19:00'},
  });
});

test.each([
  ['gone', form => form.unmount()],
  ['in a closed sheet', form => form.rerender(false)],
])(
  'a refusal is toasted when the field it would stand under is %s',
  async (_, hide) => {
    const refused = new ApiError({code: 'invalid', message: 'Too late.'}, 409);
    const form = renderHook(open =>
      useForm(
        v.object({title: line(3, 60)}),
        {title: 'Mesa'},
        {open, failure: 'Not sent', onSubmit: () => Promise.reject(refused)},
      ),
    );
    let saving;
    act(() => {
      saving = form.result.current.submit();
    });
    hide(form);
    await saving;

    expect($toast.get()).toMatchObject({
      title: 'Not sent',
      detail: 'Too late.',
    });
  },
);

test.each([
  [
    502,
    'Bad gateway',
    {detail: expect.stringMatching(/may have gone through/)},
  ],
  [500, {code: 'internal', message: 'Our fault.'}, {title: 'Our fault.'}],
])(
  'a %d after its sheet has closed does not say that nothing was sent',
  async (status, body, told) => {
    await startDataLayer({'POST /systems': Response.json(body, {status})});
    const {result} = renderHook(() =>
      useForm(
        addSystem.body,
        {name: 'Kult'},
        {
          open: false,
          failure: 'Not sent',
          onSubmit: typed => call(addSystem, {body: typed}),
        },
      ),
    );

    await act(result.current.submit);
    expect($toast.get()).toMatchObject(told);
  },
);
