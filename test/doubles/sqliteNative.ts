// The native side of react-native-sqlite-storage, as patched, on sql.js. It
// follows SQLitePlugin.java and SQLite.m, and React Native's bridge to them.

const lossyUtf8 = text => Buffer.from(text).toString();
const untilNul = text => text.split('\0')[0];

const ANDROID = {
  folder: '/data/user/0/app/databases',
  carry: lossyUtf8,
  bind: (sql, params) =>
    /^\s*(insert|update|delete)\s/i.test(sql)
      ? params
      : params.map(value => String(value ?? '')),
  success: rows => (rows.length > 0 ? { rows } : {}),
  failure: message => ({ message }),
  openFailure: message =>
    `Can't open database.android.database.sqlite.SQLiteException: ${message}`,
};

const IOS = {
  folder: '/var/mobile/App/Library/LocalDatabase',
  carry: text => untilNul(lossyUtf8(text)),
  bind: (_, params) => params,
  success: rows => ({ rows }),
  failure: message => ({ code: 0, message }),
  openFailure: message => `Unable to open database: ${message}`,
};

/** `files` maps each path on the phone to its bytes. */
export function createNativeSqlite(os, SQL, files) {
  const platform = os === 'ios' ? IOS : ANDROID;
  const connections = new Map();
  const faults = { open: null, statement: null };

  function carry(value) {
    if (ArrayBuffer.isView(value)) {
      return Buffer.from(value).toString('base64');
    }
    return typeof value === 'string' ? platform.carry(value) : value;
  }

  function execute(name, { sql, params }) {
    const connection = connections.get(name);
    if (!connection) {
      throw new Error('No such database, you must open it first');
    }
    if (faults.statement?.test(sql)) {
      faults.statement = null;
      // SQLite ends the transaction by itself after an I/O error.
      if (inTransaction(connection)) {
        connection.run('ROLLBACK');
      }
      throw new Error('disk I/O error');
    }
    if (params.length > 999) {
      throw new Error('too many SQL variables');
    }
    const [result] = connection.exec(
      sql,
      platform.bind(sql, params.map(carry)),
    );
    if (!/^(SELECT|PRAGMA|ROLLBACK)/.test(sql) && !inTransaction(connection)) {
      files.set(`${platform.folder}/${name}`, connection.export());
    }
    return (result?.values ?? []).map(values =>
      Object.fromEntries(
        values.map((value, at) => [result.columns[at], carry(value)]),
      ),
    );
  }

  const methods = {
    open({ name, dblocation }, success, error) {
      if (connections.has(name)) {
        return success('Database opened');
      }
      const inCloud = os === 'ios' && dblocation !== 'nosync';
      const path = `${inCloud ? '/backed-up' : platform.folder}/${name}`;
      const connection = new SQL.Database(files.get(path));
      try {
        if (faults.open) {
          throw new Error(faults.open);
        }
        connection.run('SELECT count(*) FROM sqlite_master');
      } catch ({ message }) {
        connection.close();
        return error(platform.openFailure(message));
      }
      files.set(path, files.get(path) ?? new Uint8Array());
      connections.set(name, connection);
      success('Database opened');
    },

    close({ path: name }, success, error) {
      if (os === 'ios' && !connections.has(name)) {
        return error('Specified db was not open');
      }
      connections.get(name)?.close();
      connections.delete(name);
      success('DB closed');
    },

    backgroundExecuteSqlBatch({ dbargs, executes }, success, error) {
      if (os === 'android' && !connections.has(dbargs.dbname)) {
        return error('database not open');
      }
      const results = [];
      for (const statement of executes) {
        try {
          const rows = execute(dbargs.dbname, statement);
          results.push({ type: 'success', result: platform.success(rows) });
        } catch ({ message }) {
          results.push({ type: 'error', result: platform.failure(message) });
          break;
        }
      }
      success(results);
    },
  };

  const module = Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      (...args) => setImmediate(method, ...args),
    ]),
  );
  return { module, faults, connections, folder: platform.folder };
}

function inTransaction(connection) {
  try {
    connection.run('BEGIN').run('ROLLBACK');
    return false;
  } catch {
    return true;
  }
}
