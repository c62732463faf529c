export { NativeTabNavigator } from "./NativeTabNavigator";
export { TABS } from "./tabs";
export { withLazyMount } from "./withLazyMount";
