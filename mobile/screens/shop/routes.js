export default [
  {
    name: "Checkout",
    path: "item/:itemId",
    title: "shop.checkout.title",
    load: () => import("./CheckoutScreen"),
  },
  {
    name: "OrderDetail",
    path: "order/:orderId",
    title: "shop.order.title",
    load: () => import("./OrderDetailScreen"),
  },
  {
    name: "OrderBooking",
    path: "order/:orderId/booking",
    title: "fulfilment.title",
    load: () => import("./OrderBookingScreen"),
  },
];
