export default [
  {
    name: "Operator",
    path: "operator",
    title: "operator.title",
    load: () => import("./OperatorScreen"),
  },
  {
    name: "OperatorOrder",
    path: "operator/order/:orderId",
    title: "shop.order.title",
    load: () => import("./OperatorOrderScreen"),
  },
  {
    name: "CatalogItem",
    path: "operator/item",
    title: "operator.tab.catalog",
    load: () => import("./CatalogItemScreen"),
  },
  {
    name: "ShopAccounts",
    path: "operator/accounts",
    title: "operator.setup.accounts",
    load: () => import("./ShopAccountsScreen"),
  },
  {
    name: "AddShopSlot",
    path: "operator/slots/new",
    title: "fulfilment.slot.add",
    load: () => import("./AddShopSlotScreen"),
  },
];
