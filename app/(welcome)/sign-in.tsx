import type { ReactElement } from "react";
import { CodeRequestScreen } from "@/components/account/code-request-screen";

export default function SignInRoute(): ReactElement {
  return <CodeRequestScreen withInvitation={false} />;
}
