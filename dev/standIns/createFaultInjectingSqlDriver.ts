import { createObservableValue } from '../../services/device/createObservableValue';
import type { SqlDriver } from '../../services/database/sqlDriver';

export interface SqlFault {
  /** A blocked statement waits until the fault is replaced or cleared. */
  type: 'block' | 'error';
  /** The fault applies to the statements that contain this text. */
  sqlFragment: string;
}

/** Wraps `driver`, so that the screens' loading and error states can be shown on demand. */
export function createFaultInjectingSqlDriver(driver: SqlDriver): {
  sqlDriver: SqlDriver;
  setSqlFault: (fault: SqlFault | null) => void;
} {
  const currentFault = createObservableValue<SqlFault | null>(null);

  function waitForFaultChange(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = currentFault.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function applyFault(sql: string): Promise<void> {
    const fault = currentFault.getValue();
    if (fault === null || !sql.includes(fault.sqlFragment)) {
      return;
    }
    if (fault.type === 'error') {
      throw new Error(`Injected error for a statement that contains "${fault.sqlFragment}".`);
    }
    await waitForFaultChange();
    await applyFault(sql);
  }

  const sqlDriver: SqlDriver = {
    ...driver,
    async open(name) {
      const connection = await driver.open(name);
      return {
        ...connection,
        async query(sql, parameters) {
          await applyFault(sql);
          return connection.query(sql, parameters);
        },
      };
    },
  };
  return { sqlDriver, setSqlFault: currentFault.setValue };
}
