export { ErrorNotice } from "./ErrorNotice";
export { getErrorText } from "./errorText";
export { LoadingIndicator } from "./LoadingIndicator";
export { RequestFailure } from "./RequestFailure";
export { ResourceView } from "./ResourceView";
