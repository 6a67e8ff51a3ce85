import { command } from "../db/command.js";
import { updateRow } from "../db/rows.js";
import { conflict, forbidden, notFound } from "../http/refusal.js";
import { createTurns } from "../http/turns.js";
import { isPayer, lockRecord } from "./bills.js";
import { cleanPhoto } from "./photo.js";
import { announcePayment } from "./reports.js";
import { readContribution } from "./read.js";

const selectReceipt = (db, id) =>
  db.selectFrom("receipts").select("image").where("contributionId", "=", id).executeTakeFirst();

export async function attachReceipt(ctx, id, request) {
  const known = await readContribution(ctx, id);
  if (!isPayer(ctx, known.bill) && known.payment.createdBy !== ctx.userId) forbidden();
  const image = await ctx.receiveUpload(request, "receipt", cleanPhoto);

  await command(ctx, async (tx) => {
    const [bill, payment] = await lockRecord(tx, "contributions", id);
    if (payment.formerHolder) forbidden();
    if (payment.retractedAt) conflict("claim_retracted");
    if ((await selectReceipt(tx.db, id))?.image.equals(image)) return;
    // A late upload is welcome, but the photo that a confirmation rests on stays.
    if (payment.receiptAt && payment.status === "confirmed") conflict("already_decided");
    await tx.db
      .insertInto("receipts")
      .values({ contributionId: id, image })
      .onConflict((clash) =>
        clash.column("contributionId").doUpdateSet((eb) => ({ image: eb.ref("excluded.image") })),
      )
      .execute();
    await updateRow(tx.db, "contributions", payment, { receiptAt: tx.now });
    await announcePayment(tx, bill, "receipt_attached", payment);
  });
}

// Photos are the largest reads by far, so one user's do not take every connection.
const inTurn = createTurns();

export const readReceipt = (ctx, id) =>
  inTurn(ctx.userId, async () => {
    await readContribution(ctx, id);
    return ((await selectReceipt(ctx.db, id)) ?? notFound()).image;
  });
