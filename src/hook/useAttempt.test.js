import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {pass} from '../../test/launch';
import {Failure} from '../rules/failure';
import {createAppStore} from '../store/createAppStore';
import useAttempt from './useAttempt';

const succeedSlowly = () => new Promise((resolve) => setTimeout(resolve, 500));
const fail = () => Promise.reject(new Failure('storage', 'write'));

test.each([
  ['stays', 'before', [succeedSlowly, fail], 'storage.failure.write'],
  ['goes', 'after', [fail, succeedSlowly], undefined],
])(
  'a failure %s when an attempt begun %s it succeeds',
  async (outcome, when, thunks, key) => {
    const store = createAppStore();
    const {result} = renderHook(() => useAttempt({overlap: true}), {
      wrapper: (props) => <Provider store={store} {...props} />,
    });
    await act(() =>
      Promise.all([...thunks.map(result.current.attempt), pass(1)]),
    );
    expect(result.current.failure?.key).toBe(key);
  },
);
