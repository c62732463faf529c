export { ReviewOverview } from "./ReviewOverview";
