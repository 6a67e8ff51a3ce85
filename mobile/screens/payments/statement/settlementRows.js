/** "surplus", "shortfall" or "even". */
export const outcomeOf = ({ differenceCents }) =>
  ["shortfall", "even", "surplus"][Math.sign(differenceCents) + 1];

export const differenceRow = (settlement, t, format) => ({
  label: t(`payments.statement.${outcomeOf(settlement)}`),
  value: format.birr(Math.abs(settlement.differenceCents)),
  color: settlement.differenceCents < 0 ? "errorText" : "primary",
  strong: true,
});

/** The animal's price, each cost and each income, as SummaryRows. */
export const purchaseRows = ({ actualPriceCents, costs, income = [] }, t, format) =>
  [
    [t("payments.statement.animal"), -actualPriceCents],
    ...costs.map(({ label, amountCents }) => [label, -amountCents]),
    ...income.map(({ label, amountCents }) => [label, amountCents]),
  ].map(([label, cents]) => ({ label, value: format.signedBirr(cents) }));

/** From the share money, through the purchase, to what is left over or missing. */
export const settlementRows = (settlement, t, format) => [
  { label: t("payments.statement.shareMoney"), value: format.birr(settlement.shareMoneyCents) },
  ...purchaseRows(settlement, t, format),
  differenceRow(settlement, t, format),
];
