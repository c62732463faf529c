export { memoize } from "@/domain/collections";
