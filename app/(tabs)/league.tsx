export { League as default } from "@/components/league";
