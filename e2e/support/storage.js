import Database from 'better-sqlite3';

// The browser's SQLite keeps each file's name in a header before its content.
const HEADER_BYTES = 4096;

/** The bytes of every file that the page has stored: the database and any journal. */
export async function storedFiles(page) {
  const files = await page.evaluate(async () => {
    const found = [];
    async function visit(folder) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') {
          await visit(entry);
        } else {
          found.push([
            ...new Uint8Array(await (await entry.getFile()).arrayBuffer()),
          ]);
        }
      }
    }
    await visit(await navigator.storage.getDirectory());
    return found;
  });
  return files.map((bytes) => Buffer.from(bytes).subarray(HEADER_BYTES));
}

/** Runs a query on a copy of the page's database file. */
export async function storedRows(page, sql) {
  const files = await storedFiles(page);
  const copy = new Database(
    files.find((bytes) => bytes.indexOf('SQLite format 3') === 0),
  );
  try {
    return copy.prepare(sql).all();
  } finally {
    copy.close();
  }
}
