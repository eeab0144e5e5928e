import initSqlJs from "sql.js";

export async function sqliteFileOf(fill) {
  const database = new (await initSqlJs()).Database();
  fill(database);
  const bytes = Buffer.from(database.export());
  database.close();
  return bytes;
}

/** Each row is `[zoom, column, row counted from the south, image]`. */
export function mbtilesOf(rows, metadata = {}) {
  return sqliteFileOf((database) => {
    database.run(`CREATE TABLE metadata (name text, value text);
      CREATE TABLE tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob)`);
    for (const pair of Object.entries(metadata))
      database.run("INSERT INTO metadata VALUES (?, ?)", pair);
    for (const row of rows) database.run("INSERT INTO tiles VALUES (?, ?, ?, ?)", row);
  });
}
