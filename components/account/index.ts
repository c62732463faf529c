export { Account } from "./Account";
export { AccountGate } from "./AccountGate";
export { CredentialsForm } from "./CredentialsForm";
export { PasswordReset } from "./PasswordReset";
