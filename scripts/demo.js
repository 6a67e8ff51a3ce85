// Serves throwaway sample data, made through the real API, and prints whom to sign in as.
import { openDatabase } from "../server/db/connect.js";
import { serve } from "../server/serve.js";
import { readSettings } from "../server/settings.js";
import { addSampleData } from "./lib/sample-data.js";

// Never the real database or the real senders, whatever the environment says.
const { HOST, PORT, WEB_DIR } = process.env;
const settings = readSettings({ HOST, PORT, WEB_DIR });

const db = await openDatabase();
const people = await addSampleData(db);
await serve(db, settings, {
  onListening() {
    console.log("\nThis is sample data, and it is gone when the server stops. Sign in as:");
    for (const { role, contact } of people) console.log(`  ${contact}  ${role}`);
  },
});
await db.destroy();
