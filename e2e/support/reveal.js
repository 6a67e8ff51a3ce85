/** Scrolls a long list until `row` is drawn. */
export async function reveal(app, row) {
  await app.page.mouse.move(180, 450);
  for (let turn = 0; turn < 40 && (await row.count()) === 0; turn += 1) {
    await app.page.mouse.wheel(0, turn < 20 ? 250 : -250);
    await app.page.waitForTimeout(100);
  }
  return row;
}
