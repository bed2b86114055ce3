import PageHeader from "../../components/PageHeader.jsx";
import { useSession } from "../../hooks/useSession.js";

export default function OverviewPage() {
  const { company } = useSession();
  return <PageHeader title="Overview" subtitle={company.name} />;
}
