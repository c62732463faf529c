export { Flash as default } from "@/components/flash";
