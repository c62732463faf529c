export { ReviewOverview as default } from "@/components/review";
