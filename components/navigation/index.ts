export { getSessionHref } from "./getSessionHref";
