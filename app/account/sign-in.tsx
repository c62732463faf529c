import type { ReactNode } from "react";

import { CredentialsForm } from "@/components/account";

export default function SignInRoute(): ReactNode {
  return <CredentialsForm mode="signIn" />;
}
