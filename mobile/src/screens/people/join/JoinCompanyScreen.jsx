import { useState } from "react";
import { useJoinCompany } from "../../../hooks/useJoinCompany.js";
import AcceptStep from "./AcceptStep.jsx";
import CodeStep from "./CodeStep.jsx";

export default function JoinCompanyScreen({ navigation }) {
  const { preview, join } = useJoinCompany();
  const [invitation, setInvitation] = useState(null);
  const screenProps = { title: "Join a company", onBack: () => navigation.goBack() };

  async function handleCode(code) {
    const { result } = await preview.run(code);
    if (result) setInvitation(result);
  }

  if (!invitation) return <CodeStep {...screenProps} preview={preview} onCode={handleCode} />;
  return <AcceptStep {...screenProps} invitation={invitation} join={join} />;
}
