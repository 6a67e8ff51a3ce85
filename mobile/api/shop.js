import { patch, post, put, url } from "./client";
import { primeResource } from "./resources";

export const catalogUrl = (category) => url("/catalog-items", { category });
export const archivedItemsUrl = () => url("/catalog-items", { archived: "true" });
export const itemUrl = (id) => url("/catalog-items/:id", { id });
export const shopUrl = () => "/shop";

export const addItem = (input) => post("/catalog-items", input);
export const editItem = (id, input) => patch(itemUrl(id), input);

export async function saveShop(input) {
  primeResource(shopUrl(), await put(shopUrl(), input));
}
