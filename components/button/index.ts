export { Button } from "./Button";
export { IconButton } from "./IconButton";
export { RaisedPressable } from "./RaisedPressable";
export { TextButton } from "./TextButton";
