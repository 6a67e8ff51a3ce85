import { PREPARED_READ } from "./prepare.js";

// More would keep the last of them waiting while other connections idle.
const READS_PER_PACKET = 6;

/**
 * The pool as Kysely uses it, except that prepared reads made outside a transaction in one turn of
 * the event loop go out together, on one connection. Sending a packet costs more than a read does.
 */
export function sharingReads(pool) {
  const waiting = [];

  async function send() {
    const reads = waiting.splice(0);
    if (reads.length === 0) return;
    let client;
    try {
      client = await pool.connect();
    } catch (error) {
      return reads.forEach(({ reject }) => reject(error));
    }
    client.connection.stream.cork();
    const answers = reads.map((read) =>
      client.query(read.text, read.values).then(read.resolve, read.reject),
    );
    client.connection.stream.uncork();
    await Promise.all(answers);
    client.release();
  }

  const read = (text, values) =>
    new Promise((resolve, reject) => {
      const count = waiting.push({ text, values, resolve, reject });
      if (count === 1) setImmediate(send);
      if (count === READS_PER_PACKET) send();
    });

  return {
    end: () => pool.end(),
    connect() {
      let own;
      return {
        async query(text, values) {
          if (!own && text.startsWith(PREPARED_READ)) return read(text, values);
          own ??= await pool.connect();
          return own.query(text, values);
        },
        release: () => own?.release(),
      };
    },
  };
}
