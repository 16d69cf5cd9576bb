import {
  createTestApp,
  type TestAppOptions,
} from '../../../../dev/testing/createTestApp';
import {mountApp} from '../../../../dev/testing/renderApp';

/** Renders the app and calls `onQuery` with the SQL of each query. An error that it throws fails the query. */
export async function renderObservedApp(
  options: TestAppOptions,
  onQuery: (sql: string) => void,
) {
  const app = await createTestApp({
    ...options,
    wrapAdapters: adapters => ({
      ...adapters,
      sql: {
        ...adapters.sql,
        async open() {
          const connection = await adapters.sql.open();
          return {
            ...connection,
            async query(sql, values) {
              onQuery(sql);
              return connection.query(sql, values);
            },
          };
        },
      },
    }),
  });
  await mountApp(app);
  return app;
}
