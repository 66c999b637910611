import type { ReactElement } from "react";
import { CodeRequestScreen } from "@/components/account/code-request-screen";

export default function ActivateRoute(): ReactElement {
  return <CodeRequestScreen withInvitation={true} />;
}
