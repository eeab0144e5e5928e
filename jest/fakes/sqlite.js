/* expo-sqlite's native side, over the fake disk, with SQLite itself beneath. */
const { Buffer } = require("node:buffer");
const { disk } = require("./file-system");

const connections = new Set();

/** It takes a path or a `file:` URI, and makes an empty database where there is none. */
async function openDatabaseAsync(name, _options, directory) {
  if (directory.startsWith("content:")) throw new Error("Could not open database");
  const path = `${directory.replace(/\/*$/, "")}/${name}`;
  if (!disk.files.has(path)) disk.files.set(path, Buffer.alloc(0));
  const { Database } = await require("sql.js")();
  const database = new Database(new Uint8Array(disk.files.get(path)));
  connections.add(database);

  async function getAllAsync(query, parameters) {
    if (!connections.has(database)) throw new Error("Access to closed resource");
    const [{ columns, values } = { values: [] }] = database.exec(query, parameters);
    return values.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
  }

  return {
    getAllAsync,
    getFirstAsync: async (...query) => (await getAllAsync(...query))[0] ?? null,
    async closeAsync() {
      if (!connections.delete(database)) throw new Error("Access to closed resource");
      database.close();
    },
  };
}

module.exports = { connections, openDatabaseAsync };
