export { StateMessage } from "./StateMessage";
export { UnavailableScreen } from "./UnavailableScreen";
