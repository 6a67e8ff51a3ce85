const HOME = "";

const groupOf = (scene) => `group/${scene.group.id}`;
// The cast's member is the second of every group.
const shareOf = (scene) => `membership/${scene.memberships[1].id}`;

function memberStops({ open, purchased, ready, joinable, rejected, item, order }) {
  const paying = `membershipId=${open.memberships[1].id}`;
  const myPayments = `${shareOf(open)}/payments`;
  const myAllocation = `${groupOf(ready)}/my-allocation`;
  return [
    ["My groups", HOME, "discover", "My groups"],
    ["Discover", "discover", HOME, "Discover"],
    ["Notices", "notices", HOME, /^Notices/],
    ["Create group", "create-group", HOME, "Create"],
    ["Group detail", groupOf(open), HOME, /Sample Genna ox/],
    ["Timeline and details", `${groupOf(ready)}/about`, groupOf(ready), "Timeline and details"],
    ["My share", `${groupOf(open)}/members/${open.memberships[1].id}`, groupOf(open), /^My share/],
    ["Group to join", groupOf(joinable), "discover", /Sample neighbours/],
    ["Agreement", `${groupOf(joinable)}/agreement`, groupOf(joinable), "Join"],
    ["Pay", `pay?${paying}`, groupOf(open), "Pay"],
    ["My payments", myPayments, groupOf(open), /^My payments/],
    ["Earlier payments", `${shareOf(open)}/earlier-payments`],
    ["Correct payment", `payment/${rejected.id}/correct?${paying}`, myPayments, /^Correct and/],
    ["Statement", `${groupOf(ready)}/statement`, groupOf(ready), /^Statement/],
    ["Portions", `${shareOf(purchased)}/portions`, groupOf(purchased), /^Set preferences/],
    ["My allocation", myAllocation, groupOf(ready), /^View my allocation/],
    ["Everyone's heaps", `${groupOf(ready)}/heaps`, myAllocation, /^Everyone's heaps/],
    ["Fulfilment", `${shareOf(ready)}/fulfilment`, myAllocation, "Pickup or delivery"],
    ["Livestock", "shop", HOME, "Shop"],
    ["Processed", "shop/processed", "shop", "Processed"],
    ["Checkout", `item/${item.id}`, "shop/processed", /Sample quanta/],
    ["Orders", "orders", HOME, "Orders"],
    ["Order detail", `order/${order.id}`, "orders", /Sample quanta/],
    ["Order booking", `order/${order.id}/booking`, `order/${order.id}`, "Change booking"],
    ["Profile", "profile", HOME, "Profile"],
    ["Edit profile", "profile/edit", "profile", /Edit profile/],
    ["Not sent yet", "outbox"],
    ["Past groups", "profile/past-groups", "profile", /^Past groups/],
  ];
}

function organizerStops(town) {
  const [open, funded, purchased, ready] = ["open", "funded", "purchased", "ready"].map((stage) =>
    groupOf(town[stage]),
  );
  const payments = `${open}/payments`;
  const members = `${payments}?tab=members`;
  return [
    ["Organizer's group", open, HOME, /Sample Genna ox/],
    ["Edit group", `${open}/edit`, open, /^Edit group/],
    ["Repeat group", `create-group?repeats=${town.ready.group.id}`, ready, "Repeat this group"],
    ["Payments", payments, open, /Confirm and refund|refund is due/],
    ["Who owes what", members, payments, "Members"],
    ["Refunds", `${payments}?tab=refunds`, payments, /^Refunds/],
    ["Decided", `${payments}?tab=decided`, payments, "Decided"],
    ["Member's payments", `${payments}/member/${town.open.memberships[1].id}`, members, /Dawit/],
    ["Match messages", `${payments}/match`, payments, /^Match my messages/],
    ["Purchase", `${funded}/progress`, funded, /^Progress/],
    ["Butchering", `${purchased}/progress`, purchased, /^Progress/],
    ["Correction", `${ready}/progress/butchered`, `${ready}/progress`, "Correct weights"],
    ["Late bills", `${ready}/progress/purchased`, `${ready}/progress`, "Correct prices"],
    ["Live weight", `${ready}/progress/animal`, `${ready}/progress`, "Correct live weight"],
    ["Demand", `${purchased}/allocation`, purchased, /^Allocation/],
    ["Allocation", `${ready}/allocation`, ready, /^Allocation/],
    ["Cutting", `${ready}/cutting`, `${ready}/allocation`, "Cutting steps"],
    ["Slots", `${ready}/slots`, ready, /^Slots/],
    ["Add a slot", `${ready}/slots/new`, `${ready}/slots`, "Add a slot"],
    [
      "Correct a slot",
      `slot/${town.ready.slot.id}?groupId=${town.ready.group.id}`,
      `${ready}/slots`,
      /^Correct slot/,
    ],
  ];
}

function namedMemberStops({ office }) {
  const { id } = office.memberships[1];
  const members = `${groupOf(office)}/members`;
  const passOn = `${shareOf(office)}/pass-on`;
  return [
    ["Members", members, groupOf(office), /^All \d/],
    ["Add by name", `${groupOf(office)}/add-members`, members, "Add by name"],
    ["Named member", `${members}/${id}`, members, /Dawit/],
    ["Pass on", passOn, `${members}/${id}`, "Pass the share on"],
    ["Take a share", `share/${id}/${office.token}`, passOn, /^Give it to someone/],
  ];
}

function operatorStops({ order }) {
  const tab = (name) => `operator?tab=${name}`;
  return [
    ["Order queue", "operator", "profile", /^Operator panel/],
    ["Queued order", `operator/order/${order.id}`, "operator", /Sample quanta/],
    ["Catalogue", tab("catalog"), "operator", "Catalogue"],
    ["Catalogue item", "operator/item", tab("catalog"), "Add an item"],
    ["Shop setup", tab("setup"), "operator", "Setup"],
    ["Shop accounts", "operator/accounts", tab("setup"), "Edit"],
    ["Shop slot", "operator/slots/new", tab("setup"), "Add a slot"],
    ["All groups", tab("groups"), "operator", "Groups"],
    ["References", tab("references"), "operator", "References"],
  ];
}

const describe = ([name, path, from, tap]) => ({
  name,
  path: `/app/${path}`,
  from: tap && `/app/${from}`,
  tap,
});

/**
 * Every screen of a town, by the role that sees it: its `name`, its `path`, and the English name of
 * the control to `tap` on the screen that it is reached `from`, unless none leads there in a town.
 */
export const tourOf = (town) => ({
  member: memberStops(town).map(describe),
  organizer: [...organizerStops(town), ...namedMemberStops(town)].map(describe),
  operator: operatorStops(town).map(describe),
});
