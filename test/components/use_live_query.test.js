import {act, renderHook} from '@testing-library/react-native';
import {useLiveQuery} from '../../src/components/hooks/use_live_query';
import {StoreContext} from '../../src/components/hooks/use_store';

test.each([
  [['open'], 1],
  [['open', 'other'], 2],
  [[], 2],
])(
  'a query that ignores "open" has, after a commit to %j, run %d times',
  async (documentIds, expectedCount) => {
    const load = jest.fn(async () => []);
    const store = {subscribeToChanges: jest.fn(() => () => {})};
    const wrapper = props => <StoreContext value={store} {...props} />;
    renderHook(
      () => useLiveQuery(load, ['block'], {ignoredDocumentId: 'open'}),
      {wrapper},
    );
    const [listener] = store.subscribeToChanges.mock.lastCall;

    await act(async () =>
      listener({topics: new Set(['block']), documentIds: new Set(documentIds)}),
    );

    expect(load).toHaveBeenCalledTimes(expectedCount);
  },
);
