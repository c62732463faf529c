export { Button } from "./Button";
export { DoubleTapGuard } from "./DoubleTapGuard";
export { IconButton } from "./IconButton";
export { RaisedPressable } from "./RaisedPressable";
export { TextButton } from "./TextButton";
