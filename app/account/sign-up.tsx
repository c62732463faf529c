import type { ReactNode } from "react";

import { CredentialsForm } from "@/components/account";

export default function SignUpRoute(): ReactNode {
  return <CredentialsForm mode="signUp" />;
}
