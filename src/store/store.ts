import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { serverApi, type QueryDependencies } from '@/lib/api/serverApi';
import { reduceRecords } from './recordsSlice';
import { syncSlice } from './syncSlice';
import { uploadsSlice } from './uploadsSlice';
import { viewSlice } from './viewSlice';

const rootReducer = combineReducers({
  records: reduceRecords,
  [serverApi.reducerPath]: serverApi.reducer,
  sync: syncSlice.reducer,
  uploads: uploadsSlice.reducer,
  view: viewSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

/** Each sign-in gets its own store, so no record can pass from one account to the next. */
export function createStore(queryDependencies: QueryDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Both development checks traverse every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: queryDependencies },
      }).concat(serverApi.middleware),
  });
}
