export { UnavailableScreen as default } from "@/components/state-message";
