export { NativeTabNavigator } from "./NativeTabNavigator";
export { TABS } from "./tabs";
